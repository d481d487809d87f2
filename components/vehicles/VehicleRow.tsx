import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-now';
import type { Schema } from '@/types/api';
import { getRegistrationState } from '@/utils/vehicles';

export function VehicleRow({ vehicle }: { vehicle: Schema<'Vehicle'> }): ReactElement {
  const { t, language } = useLocale();
  const { id, emirate, plate, model, expiry } = vehicle;
  const { status, tone } = getRegistrationState(expiry, useToday());
  const expiryText = t(status === 'expired' ? 'vehicles.expiredOn' : 'vehicles.expiresOn', {
    expiry,
  });
  return (
    <ListRow
      icon="directions-car"
      tone={tone}
      title={t('vehicles.fullPlate', { emirate: t(`vehicles.emirates.${emirate}`), plate })}
      subtitle={`${model[language]}\n${expiryText}`}
      trailing={<Badge tone={tone} label={t(`vehicles.status.${status}`)} />}
      onPress={() => router.navigate(`/vehicles/${id}`)}
    />
  );
}
