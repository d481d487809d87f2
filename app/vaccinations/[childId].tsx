import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { LoadingRows } from '@/components/ui/LoadingRows';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ChildActions } from '@/components/vaccinations/ChildActions';
import { VaccinationPlan } from '@/components/vaccinations/VaccinationPlan';
import { useLocale } from '@/hooks/use-locale';
import { useChildren } from '@/hooks/vaccinations/use-children';

export default function VaccinationPlanScreen(): ReactElement {
  const { t } = useLocale();
  const { childId } = useLocalSearchParams();
  const childrenQuery = useChildren();
  const child = childrenQuery.data?.items.find(({ id }) => id === childId);

  // A cached list lacks a child added on another phone until its refetch ends.
  if (childrenQuery.data && !child && !childrenQuery.isFetching) {
    return <NotFoundScreen />;
  }
  return (
    <Screen
      title={child?.name ?? t('vaccinations.title')}
      headerTrailing={child && <ChildActions child={child} />}
      onRefresh={childrenQuery.refetch}
    >
      <QueryView query={childrenQuery}>
        {() => (child ? <VaccinationPlan child={child} /> : <LoadingRows />)}
      </QueryView>
    </Screen>
  );
}
