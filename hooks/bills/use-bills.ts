import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { AgencyId, Schema } from '@/types/api';

type BillList = Schema<'BillList'>;

/** Reads the bills of `providers`, open bills first. */
export function useBills(providers: AgencyId[]): UseQueryResult<BillList, unknown> {
  const { api } = useDependencies();

  function selectBills({ items, unavailableAgencies }: BillList): BillList {
    const bills = items.filter((bill) => providers.includes(bill.provider));
    return {
      items: [
        ...bills.filter((bill) => bill.status !== 'paid'),
        ...bills.filter((bill) => bill.status === 'paid'),
      ],
      unavailableAgencies: unavailableAgencies.filter((agency) => providers.includes(agency)),
    };
  }

  return useQuery({ ...api.queryOptions('get', '/bills'), select: selectBills });
}
