import type { ReactElement } from 'react';
import type { CategoryId } from '@/constants/categories';
import { listCategoryServices } from '@/constants/service-catalog';
import { useVisibleServices } from '@/hooks/catalog/use-visible-services';
import { ServiceList } from './ServiceList';

export function CategoryServices({ category }: { category: CategoryId }): ReactElement {
  const services = useVisibleServices(listCategoryServices(category));
  return <ServiceList services={services} />;
}
