import { useIsFocused } from '@react-navigation/native';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { CategoryGrid } from '@/components/catalog/CategoryGrid';
import { HeaderCard } from '@/components/home/HeaderCard';
import { QuickActions } from '@/components/home/QuickActions';
import { UrgentDeadlines } from '@/components/home/UrgentDeadlines';
import { PendingPaymentNotice } from '@/components/payments/PendingPaymentNotice';
import { StaleDataNotice } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useDeadlinePrefetch } from '@/hooks/deadlines/use-deadline-prefetch';
import { useHome } from '@/hooks/home/use-home';
import { useLocale } from '@/hooks/use-locale';
import { preferencesStore } from '@/stores/preferences-store';

export default function HomeScreen(): ReactElement {
  const { t } = useLocale();
  // Other screens refresh the records behind Home, so a return to this tab refetches stale data.
  const homeQuery = useHome({ isEnabled: useIsFocused() });
  useDeadlinePrefetch(homeQuery);
  const hasCompletedOnboarding = useStore(
    preferencesStore,
    (state) => state.hasCompletedOnboarding,
  );

  if (!hasCompletedOnboarding) {
    return <Redirect href="/welcome" />;
  }
  return (
    <Screen onRefresh={homeQuery.refetch}>
      <HeaderCard home={homeQuery.data} />
      <PendingPaymentNotice />
      <StaleDataNotice query={homeQuery} />
      <QuickActions />
      <UrgentDeadlines deadlines={homeQuery.data?.deadlines ?? []} />
      <SectionTitle title={t('home.services')} />
      <CategoryGrid />
    </Screen>
  );
}
