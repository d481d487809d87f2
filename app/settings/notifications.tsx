import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountNotificationSettings } from '@/components/notifications/AccountNotificationSettings';
import { PushPermissionNotice } from '@/components/notifications/PushPermissionNotice';
import { AccidentAlertsRow } from '@/components/roads/AccidentAlertsRow';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useIsSignedIn } from '@/hooks/auth/use-is-signed-in';
import { useLocale } from '@/hooks/use-locale';

export default function NotificationSettingsScreen(): ReactElement {
  const { t } = useLocale();
  const isSignedIn = useIsSignedIn();
  return (
    <Screen title={t('notifications.settings.title')}>
      <PushPermissionNotice />
      <SectionTitle title={t('notifications.settings.phoneSection')} />
      <RowGroup>
        <AccidentAlertsRow />
        <ListRow
          icon="flight"
          title={t('flights.title')}
          subtitle={t('notifications.settings.flightsHint')}
          onPress={() => router.navigate('/flights/departures')}
        />
        <ListRow
          icon="mosque"
          title={t('prayerTimes.title')}
          subtitle={t('notifications.settings.prayersHint')}
          onPress={() => router.navigate('/prayer-times')}
        />
      </RowGroup>
      <SectionTitle title={t('notifications.settings.accountSection')} />
      {isSignedIn ? (
        <AccountNotificationSettings />
      ) : (
        <Notice
          message={t('notifications.settings.guestMessage')}
          button={{ label: t('auth.signIn'), onPress: () => router.navigate('/sign-in') }}
        />
      )}
    </Screen>
  );
}
