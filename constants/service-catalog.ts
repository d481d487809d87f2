import type { CategoryId } from './categories';
import { CORE_SERVICES } from './services/core';
import type { Service } from './services/service';

/** Home, the category lists, search, the route guard and the outage marks all read this list. */
export const SERVICE_CATALOG: Service[] = [...CORE_SERVICES];

export function listCategoryServices(category: CategoryId): Service[] {
  return SERVICE_CATALOG.filter((service) => service.category === category);
}
