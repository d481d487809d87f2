import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { IntroductionCard } from '@/components/ui/IntroductionCard';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { StaleDataNotice } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useParkingForm } from '@/hooks/parking/use-parking-form';
import { PARKING_REMINDER_MINUTES } from '@/hooks/parking/use-parking-reminders';
import { useParkingSessions } from '@/hooks/parking/use-parking-sessions';
import { useLocale } from '@/hooks/use-locale';
import { useSheetItem } from '@/hooks/use-sheet-item';
import type { Schema } from '@/types/api';
import type { EmiratePlate } from '@/utils/plates';
import { ParkingFields } from './ParkingFields';
import { ParkingPricesSheet } from './ParkingPricesSheet';
import { ParkingSessionCard } from './ParkingSessionCard';

export function ParkingView({ initialPlate }: { initialPlate: EmiratePlate }): ReactElement {
  const { t } = useLocale();
  const sessionsQuery = useParkingSessions();
  const pricesSheet = useSheetItem<Schema<'ParkingPrices'>>();
  const { form, pricesAction, extendSession } = useParkingForm(initialPlate, pricesSheet.open);
  const [isReminderDenied, setIsReminderDenied] = useState(false);

  function handleQuoted(canRemind: boolean): void {
    setIsReminderDenied(!canRemind);
    pricesSheet.close();
  }

  return (
    <Screen
      title={t('parking.title')}
      onRefresh={sessionsQuery.refetch}
      footer={<ActionButton label={t('parking.chooseDuration')} action={pricesAction} />}
    >
      <StaleDataNotice query={sessionsQuery} />
      {sessionsQuery.data?.items.map((session) => (
        <ParkingSessionCard key={session.id} session={session} onExtend={extendSession} />
      ))}
      <SectionTitle title={t('parking.pay')} />
      <ParkingFields form={form} onSubmit={pricesAction.start} />
      {isReminderDenied ? (
        <PermissionNotice message={t('reminders.permissionDenied')} />
      ) : (
        <IntroductionCard
          icon="notifications-active"
          message={t('parking.reminderNote', {
            duration: t('common.minutes', { count: PARKING_REMINDER_MINUTES }),
          })}
        />
      )}
      {pricesSheet.item && (
        <ParkingPricesSheet
          prices={pricesSheet.item}
          isOpen={pricesSheet.isOpen}
          onClose={pricesSheet.close}
          onQuoted={handleQuoted}
        />
      )}
    </Screen>
  );
}
