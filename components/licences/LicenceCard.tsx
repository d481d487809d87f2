import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { DetailRow } from '@/components/ui/DetailRow';
import { RecordCard } from '@/components/ui/RecordCard';
import { Typography } from '@/components/ui/Typography';
import { useRecordValidity } from '@/hooks/identity/use-record-validity';
import { useLicenceRenewal } from '@/hooks/licences/use-licence-renewal';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';

export function LicenceCard({ licence }: { licence: Schema<'Licence'> }): ReactElement {
  const { t, language, formatDate } = useLocale();
  const { number, expiry, renewalBlocker } = licence;
  const { status, tone, expiryText } = useRecordValidity(licence.status, expiry);
  const renewAction = useLicenceRenewal(number);
  const name = licence.tradeName[language];

  const footer = renewalBlocker ? (
    <Typography color={renewalBlocker === 'not_due' ? 'textMuted' : 'warning'}>
      {t(`licences.renewalBlockers.${renewalBlocker}`)}
    </Typography>
  ) : (
    <ActionButton
      isCompact
      icon="autorenew"
      label={t('licences.renew')}
      accessibilityLabel={t('licences.renewNamed', { name })}
      action={renewAction}
    />
  );

  return (
    <RecordCard
      icon="storefront"
      title={name}
      subtitle={expiryText}
      statusLabel={t(`licences.statuses.${status}`)}
      tone={tone}
      footer={footer}
    >
      <DetailRow isReference label={t('licences.number')} value={number} />
      <DetailRow label={t('common.expiryDate')} value={formatDate(expiry)} />
    </RecordCard>
  );
}
