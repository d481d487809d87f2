import { listRentBands } from '../../../src/modules/calculators/gateway.js';
import { searchTenancyContracts } from '../../../src/modules/tenancy/gateway.js';
import type { TenancyContract } from '../../../src/modules/tenancy/schemas.js';
import { addDaysToDate, addMonthsToDate } from '../../../src/utils/city-date.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { RENT_BANDS, TENANCY_FIXTURES } from './tenancy-fixtures.js';

function getContractStatus(
  { start, end }: Pick<TenancyContract, 'start' | 'end'>,
  today: string,
): TenancyContract['status'] {
  if (today < start) {
    return 'pending';
  }
  return today > end ? 'expired' : 'active';
}

const tenancyRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  const contracts = TENANCY_FIXTURES.map(({ daysUntilEnd, ...contract }) => {
    const end = addDaysToDate(simulator.getToday(), daysUntilEnd);
    return { ...contract, start: addDaysToDate(addMonthsToDate(end, -12), 1), end };
  });

  simulator.implementOperation(searchTenancyContracts, ({ subjectIds }) => ({
    items: contracts
      .filter((contract) => subjectIds.includes(contract.subjectId))
      .map((contract) => ({
        ...contract,
        status: getContractStatus(contract, simulator.getToday()),
      })),
  }));

  simulator.implementOperation(listRentBands, () => ({ items: RENT_BANDS }));
};

export default tenancyRoutes;
