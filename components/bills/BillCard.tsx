import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { AGENCY_ICONS } from '@/constants/agencies';
import type { Tone } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { getSelectionKey, type BillSelectionStore } from '@/stores/bill-selection-store';
import type { Schema } from '@/types/api';
import { getBillDisplayStatus, type BillDisplayStatus } from '@/utils/bills';
import { formatDirhams } from '@/utils/format-number';
import { PartialAmountField } from './PartialAmountField';

const STATUS_TONES: Record<BillDisplayStatus, Tone> = {
  overdue: 'danger',
  unpaid: 'warning',
  partially_paid: 'info',
  paid: 'success',
};

interface BillCardProps {
  bill: Schema<'Bill'>;
  today: string;
  isPayable: boolean;
  selectionStore: BillSelectionStore;
}

export function BillCard({ bill, today, isPayable, selectionStore }: BillCardProps): ReactElement {
  const { t, formatAmount } = useLocale();
  const selectionKey = getSelectionKey(bill);
  const amountText = useStore(selectionStore, (selection) => selection[selectionKey]);
  const isSelected = amountText !== undefined;
  const status = getBillDisplayStatus(bill, today);

  function setAmountText(text: string | undefined): void {
    selectionStore.setState({ [selectionKey]: text });
  }

  const rowProps = {
    title: t(`agencies.${bill.provider}`),
    subtitle: t('bills.dueOn', {
      account: bill.nickname || bill.accountNumber,
      dueDate: bill.dueDate,
    }),
    trailing: (
      <>
        <Typography weight="semibold">
          {formatAmount(status === 'paid' ? bill.amountBilledFils : bill.amountDueFils)}
        </Typography>
        <Badge tone={STATUS_TONES[status]} label={t(`bills.status.${status}`)} />
      </>
    ),
  };

  if (!isPayable) {
    return (
      <Card>
        <ListRow {...rowProps} icon={AGENCY_ICONS[bill.provider]} />
      </Card>
    );
  }
  return (
    <Card className={isSelected && 'border-link'}>
      <CheckboxRow
        {...rowProps}
        isChecked={isSelected}
        onToggle={() => setAmountText(isSelected ? undefined : formatDirhams(bill.amountDueFils))}
      />
      {isSelected && bill.allowsPartial && (
        <PartialAmountField bill={bill} amountText={amountText} onChangeText={setAmountText} />
      )}
    </Card>
  );
}
