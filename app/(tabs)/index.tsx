import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { CategoryGrid } from '@/components/catalog/CategoryGrid';
import { HeaderCard } from '@/components/home/HeaderCard';
import { QuickActions } from '@/components/home/QuickActions';
import { PendingPaymentNotice } from '@/components/payments/PendingPaymentNotice';
import { StaleDataNotice } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useHome } from '@/hooks/home/use-home';
import { useLocale } from '@/hooks/use-locale';
import { preferencesStore } from '@/stores/preferences-store';

export default function HomeScreen(): ReactElement {
  const { t } = useLocale();
  const homeQuery = useHome();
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
      <SectionTitle title={t('home.services')} />
      <CategoryGrid />
    </Screen>
  );
}
