import type { ReactElement } from 'react';
import { DeviceList } from '@/components/account/DeviceList';
import { SignOutOthersButton } from '@/components/account/SignOutOthersButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useHasOtherSessions, useSessions } from '@/hooks/account/use-sessions';
import { useLocale } from '@/hooks/use-locale';

export default function DevicesScreen(): ReactElement {
  const { t } = useLocale();
  const sessionsQuery = useSessions();
  const hasOtherSessions = useHasOtherSessions();
  return (
    <Screen
      title={t('account.devices.title')}
      isScrollable={false}
      footer={hasOtherSessions && <SignOutOthersButton />}
    >
      <QueryView query={sessionsQuery}>
        {({ items }) => <DeviceList sessions={items} onRefresh={sessionsQuery.refetch} />}
      </QueryView>
    </Screen>
  );
}
