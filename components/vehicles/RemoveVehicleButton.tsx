import { useState, type ReactElement } from 'react';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/hooks/use-locale';
import { useRemoveVehicle } from '@/hooks/vehicles/use-remove-vehicle';
import type { Schema } from '@/types/api';

export function RemoveVehicleButton({ vehicle }: { vehicle: Schema<'Vehicle'> }): ReactElement {
  const { t } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const removeAction = useRemoveVehicle(vehicle.id);
  return (
    <>
      <IconButton
        icon="delete-outline"
        color="danger"
        label={t('vehicles.remove')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('vehicles.removeTitle')}
        message={t('vehicles.removeMessage', { plate: vehicle.plate })}
        confirmLabel={t('vehicles.confirmRemove')}
        action={removeAction}
      />
    </>
  );
}
