import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconBubble } from '@/components/ui/IconBubble';
import { TileGrid } from '@/components/ui/TileGrid';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { CATEGORY_ICONS, CATEGORY_IDS, type CategoryId } from '@/constants/categories';
import { listCategoryServices } from '@/constants/service-catalog';
import { useUnavailableServiceCount } from '@/hooks/catalog/use-outages';
import { useVisibleServices } from '@/hooks/catalog/use-visible-services';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocale } from '@/hooks/use-locale';

function CategoryTile({ category }: { category: CategoryId }): ReactElement {
  const { t } = useLocale();
  const services = useVisibleServices(listCategoryServices(category));
  const unavailableCount = useUnavailableServiceCount(services);
  return (
    <Touchable
      onPress={() => router.navigate(`/categories/${category}`)}
      className="grow items-center gap-1 rounded-card border border-border bg-surface px-1 py-2.5"
    >
      <IconBubble name={CATEGORY_ICONS[category]} />
      <Typography variant="caption" weight="semibold" className="text-center">
        {t(`catalog.categories.${category}`)}
      </Typography>
      {unavailableCount > 0 && (
        <Typography variant="caption" color="warning" className="text-center">
          {unavailableCount === services.length
            ? t('states.unavailable')
            : t('catalog.partlyUnavailable')}
        </Typography>
      )}
    </Touchable>
  );
}

export function CategoryGrid(): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <TileGrid columnCount={isNarrow ? 2 : 3}>
      {CATEGORY_IDS.map((category) => (
        <CategoryTile key={category} category={category} />
      ))}
    </TileGrid>
  );
}
