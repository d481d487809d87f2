import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { addAllDayEvent, type AddEventResult, type AllDayEvent } from '@/services/device-calendar';
import { showToast } from '@/stores/toast-store';

interface AddToCalendarButtonProps extends Pick<ButtonProps, 'variant'> {
  event: AllDayEvent;
}

/** Adds an all-day event to the phone's calendar. It needs no network. */
export function AddToCalendarButton({
  event,
  variant = 'secondary',
}: AddToCalendarButtonProps): ReactElement {
  const { tw } = useTheme();
  const { t, language } = useLocale();
  const [status, setStatus] = useState<AddEventResult | 'idle' | 'pending'>('idle');
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function addEvent(): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setStatus('pending');
    const result = await addAllDayEvent(event, language);
    isRunningRef.current = false;
    setStatus(result);
    if (result === 'added' || result === 'already_added') {
      showToast(t(`deviceCalendar.${result}`));
    }
  }

  return (
    <View style={tw('gap-2')}>
      {status === 'permission_denied' && (
        <PermissionNotice message={t('deviceCalendar.permission_denied')} />
      )}
      {status === 'failed' && <Notice tone="danger" message={t('deviceCalendar.failed')} />}
      <Button
        variant={variant}
        icon="event"
        label={t('deviceCalendar.add')}
        isPending={status === 'pending'}
        onPress={addEvent}
      />
    </View>
  );
}
