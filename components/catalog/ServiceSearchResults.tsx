import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SERVICE_CATALOG } from '@/constants/service-catalog';
import { useVisibleServices } from '@/hooks/catalog/use-visible-services';
import { useLocale } from '@/hooks/use-locale';
import { recentValuesStore } from '@/stores/recent-values-store';
import { createServiceSearch } from '@/utils/service-search';
import { CategoryGrid } from './CategoryGrid';
import { ServiceList } from './ServiceList';

/** A shorter query without a match, such as the Arabic article, is incomplete rather than unknown. */
const MIN_COMPLETE_QUERY_LENGTH = 3;

export function ServiceSearchResults({ query }: { query: string }): ReactElement {
  const { t } = useLocale();
  const [searchServices] = useState(() => createServiceSearch(SERVICE_CATALOG));
  const recentIds = useStore(recentValuesStore, (recentValues) => recentValues.serviceIds);
  const matches = useVisibleServices(searchServices(query));
  const recentServices = useVisibleServices(
    recentIds.flatMap((id) => SERVICE_CATALOG.filter((service) => service.id === id)),
  );
  const isComplete = query.length >= MIN_COMPLETE_QUERY_LENGTH;

  if (matches.length > 0) {
    return <ServiceList services={matches} />;
  }
  return (
    <>
      {isComplete && (
        <Notice tone="neutral" icon="search-off" message={t('catalog.noResults', { query })} />
      )}
      {!isComplete && recentServices.length > 0 && (
        <>
          <SectionTitle title={t('catalog.recentlyUsed')} />
          <ServiceList services={recentServices} />
        </>
      )}
      <SectionTitle title={t('catalog.browseCategories')} />
      <CategoryGrid />
    </>
  );
}
