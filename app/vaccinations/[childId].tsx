import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordScreen } from '@/components/root/RecordScreen';
import { ChildActions } from '@/components/vaccinations/ChildActions';
import { VaccinationPlan } from '@/components/vaccinations/VaccinationPlan';
import { useLocale } from '@/hooks/use-locale';
import { useChildren } from '@/hooks/vaccinations/use-children';

export default function VaccinationPlanScreen(): ReactElement {
  const { t } = useLocale();
  const { childId } = useLocalSearchParams();
  const childrenQuery = useChildren();
  const child = childrenQuery.data?.items.find(({ id }) => id === childId);
  return (
    <RecordScreen
      title={child?.name ?? t('vaccinations.title')}
      query={childrenQuery}
      record={child}
      headerTrailing={child && <ChildActions child={child} />}
    >
      {(loadedChild) => <VaccinationPlan child={loadedChild} />}
    </RecordScreen>
  );
}
