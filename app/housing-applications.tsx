import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { HousingApplicationCard } from '@/components/housing-applications/HousingApplicationCard';
import { IdentityRecordList } from '@/components/identity/IdentityRecordList';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useHousingApplications } from '@/hooks/housing-applications/use-housing-applications';
import { useLocale } from '@/hooks/use-locale';

export default function HousingApplicationsScreen(): ReactElement {
  const { t } = useLocale();
  const applicationsQuery = useHousingApplications();
  return (
    <Screen title={t('housingApplications.title')} isScrollable={false}>
      <IdentityRecordList
        query={applicationsQuery}
        renderCard={(application) => <HousingApplicationCard application={application} />}
        emptyState={
          <StateMessage
            icon="real-estate-agent"
            title={t('housingApplications.emptyTitle')}
            message={t('housingApplications.emptyMessage')}
            button={{
              label: t('housingApplications.estimateLoan'),
              onPress: () => router.navigate('/loan-calculator'),
            }}
          />
        }
      />
    </Screen>
  );
}
