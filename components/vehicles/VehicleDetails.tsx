import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Typography } from '@/components/ui/Typography';
import { useLocale } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-now';
import type { Schema } from '@/types/api';
import { getRegistrationState } from '@/utils/vehicles';
import { NumberPlate } from './NumberPlate';
import { RenewalBlockers } from './RenewalBlockers';

export function VehicleDetails({ vehicle }: { vehicle: Schema<'Vehicle'> }): ReactElement {
  const { t, language, formatAmount, formatDate } = useLocale();
  const { emirate, plate, model, modelYear, expiry, renewalTerms: terms } = vehicle;
  const { status, tone } = getRegistrationState(expiry, useToday());

  function openFines(): void {
    router.navigate({ pathname: '/fines', params: { emirate, plate } });
  }

  function openParking(): void {
    router.navigate({ pathname: '/parking', params: { emirate, plate } });
  }

  return (
    <>
      <Card className="items-center gap-2 rounded-header p-5">
        <NumberPlate emirate={emirate} plate={plate} />
        <Typography variant="section" className="text-center">
          {`${model[language]} ${modelYear}`}
        </Typography>
        <Badge tone={tone} label={t(`vehicles.status.${status}`)} />
      </Card>
      <RowGroup>
        <DetailRow label={t('vehicles.expiry')} value={formatDate(expiry)} />
        {terms && <DetailRow label={t('vehicles.fee')} value={formatAmount(terms.feeFils)} />}
        {terms && vehicle.renewable && (
          <DetailRow label={t('vehicles.newExpiry')} value={formatDate(terms.newExpiry)} />
        )}
      </RowGroup>
      {terms && !vehicle.renewable && <RenewalBlockers terms={terms} onOpenFines={openFines} />}
      <SectionTitle title={t('vehicles.servicesTitle')} />
      <RowGroup>
        <ListRow icon="receipt-long" title={t('fines.title')} onPress={openFines} />
        <ListRow icon="local-parking" title={t('parking.pay')} onPress={openParking} />
      </RowGroup>
    </>
  );
}
