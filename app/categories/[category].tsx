import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CategoryServices } from '@/components/catalog/CategoryServices';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { Screen } from '@/components/ui/Screen';
import { CATEGORY_IDS } from '@/constants/categories';
import { useLocale } from '@/hooks/use-locale';

export default function CategoryScreen(): ReactElement {
  const { t } = useLocale();
  const params = useLocalSearchParams();
  const category = CATEGORY_IDS.find((candidate) => candidate === params.category);

  if (!category) {
    return <NotFoundScreen />;
  }
  return (
    <Screen title={t(`catalog.categories.${category}`)}>
      <CategoryServices category={category} />
    </Screen>
  );
}
