import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useHasOtherSessions } from '@/hooks/account/use-sessions';
import { useLocale } from '@/hooks/use-locale';
import { goBack } from '@/services/navigation';
import { formatContact } from '@/utils/contact';
import { SignOutOthersButton } from './SignOutOthersButton';

interface ContactSavedScreenProps {
  type: 'email' | 'mobile';
  value: string;
}

export function ContactSavedScreen({ type, value }: ContactSavedScreenProps): ReactElement {
  const { t } = useLocale();
  const hasOtherSessions = useHasOtherSessions();
  return (
    <Screen
      title={t(`account.${type}.label`)}
      footer={
        <>
          {hasOtherSessions && <SignOutOthersButton />}
          <Button label={t('common.done')} onPress={goBack} />
        </>
      }
    >
      <StateMessage
        icon="check"
        tone="success"
        title={t(`account.${type}.saved`)}
        message={t('account.contact.savedMessage', { value: formatContact(value) })}
      />
      {hasOtherSessions && <Notice icon="devices" message={t('account.contact.otherDevices')} />}
    </Screen>
  );
}
