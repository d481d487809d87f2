import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { RecordCard } from '@/components/ui/RecordCard';
import { useRecordValidity } from '@/hooks/identity/use-record-validity';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';

export function TenancyContractCard({
  contract,
}: {
  contract: Schema<'TenancyContract'>;
}): ReactElement {
  const { t, language, formatAmount, formatDate } = useLocale();
  const { status, tone, expiryText } = useRecordValidity(contract.status, contract.end);
  return (
    <RecordCard
      icon="apartment"
      title={contract.property[language]}
      subtitle={expiryText}
      statusLabel={t(`tenancy.statuses.${status}`)}
      tone={tone}
      footer={
        status === 'active' && (
          <Button
            isCompact
            variant="secondary"
            icon="calculate"
            label={t('tenancy.checkIncrease')}
            onPress={() => router.navigate(`/rent-calculator?rentFils=${contract.annualRentFils}`)}
          />
        )
      }
    >
      <DetailRow isReference label={t('tenancy.number')} value={contract.number} />
      <DetailRow label={t('tenancy.start')} value={formatDate(contract.start)} />
      <DetailRow label={t('tenancy.end')} value={formatDate(contract.end)} />
      <DetailRow label={t('tenancy.annualRent')} value={formatAmount(contract.annualRentFils)} />
    </RecordCard>
  );
}
