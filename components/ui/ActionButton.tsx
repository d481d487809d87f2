import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import { ServiceOutageContext } from '@/context/service-outage';
import type { Action } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';
import { OfflineNotice } from './OfflineNotice';

/** Says why an action is disabled, why it failed, or that its agency is unavailable. */
function ActionNotice({ action }: { action: Action }): ReactElement | null {
  const { t } = useLocale();
  const isServiceUnavailable = use(ServiceOutageContext);
  if (action.isOffline) {
    return <OfflineNotice />;
  }
  if (action.errorMessage) {
    return <Notice tone="danger" message={action.errorMessage} />;
  }
  if (isServiceUnavailable) {
    return <Notice tone="warning" icon="cloud-off" message={t('states.unavailable')} />;
  }
  return null;
}

interface ActionButtonProps extends Omit<ButtonProps, 'onPress' | 'isPending'> {
  action: Action;
}

export function ActionButton({
  action,
  isDisabled,
  ...buttonProps
}: ActionButtonProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw('gap-2')}>
      <ActionNotice action={action} />
      <Button
        {...buttonProps}
        onPress={action.start}
        isPending={action.isPending}
        isDisabled={isDisabled || action.isOffline}
      />
    </View>
  );
}
