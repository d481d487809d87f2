import type { ReactElement } from 'react';
import { AmountChooser } from '@/components/payments/AmountChooser';
import { DetailRow } from '@/components/ui/DetailRow';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { AGENCY_ICONS } from '@/constants/agencies';
import type { ChosenAmount } from '@/hooks/payments/use-chosen-amount';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { joinDetails } from '@/utils/characters';

interface TopUpFormProps {
  account: Schema<'TopUpAccount'>;
  amount: ChosenAmount;
}

export function TopUpForm({ account, amount }: TopUpFormProps): ReactElement {
  const { t, formatAmount } = useLocale();
  const { accountNumber, balanceFils, balanceCapFils, amountOptions } = account;
  const topUpFils = amountOptions && amount.amountFils;

  return (
    <>
      <HighlightCard
        icon={AGENCY_ICONS[account.provider]}
        label={t('topUps.balance')}
        value={formatAmount(balanceFils)}
        detail={joinDetails(account.nickname, t('payments.account', { accountNumber }))}
      />
      {amountOptions ? (
        <>
          <SectionTitle title={t('topUps.chooseAmount')} />
          <AmountChooser options={amountOptions} amount={amount} />
        </>
      ) : (
        <Notice message={t('errors.balance_cap_reached')} />
      )}
      {(topUpFils !== null || balanceCapFils !== null) && (
        <RowGroup>
          {topUpFils !== null && (
            <DetailRow
              label={t('topUps.balanceAfter')}
              value={formatAmount(balanceFils + topUpFils)}
            />
          )}
          {balanceCapFils !== null && (
            <DetailRow label={t('topUps.balanceCap')} value={formatAmount(balanceCapFils)} />
          )}
        </RowGroup>
      )}
    </>
  );
}
