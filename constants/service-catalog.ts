import type { CategoryId } from './categories';
import { BUSINESS_SERVICES } from './services/business';
import { DRIVING_SERVICES } from './services/driving';
import { EDUCATION_SERVICES } from './services/education';
import { GENERAL_SERVICES } from './services/general';
import { HEALTH_SERVICES } from './services/health';
import { HOUSING_SERVICES } from './services/housing';
import { ISLAM_SERVICES } from './services/islam';
import { JUSTICE_SERVICES } from './services/justice';
import type { Service } from './services/service';
import { TRANSPORT_SERVICES } from './services/transport';
import { UTILITY_SERVICES } from './services/utilities';
import { VISA_SERVICES } from './services/visas';

/** Home, the category lists, search, the route guard and the outage marks all read this list. */
export const SERVICE_CATALOG: Service[] = [
  ...UTILITY_SERVICES,
  ...DRIVING_SERVICES,
  ...TRANSPORT_SERVICES,
  ...GENERAL_SERVICES,
  ...ISLAM_SERVICES,
  ...HEALTH_SERVICES,
  ...VISA_SERVICES,
  ...HOUSING_SERVICES,
  ...JUSTICE_SERVICES,
  ...EDUCATION_SERVICES,
  ...BUSINESS_SERVICES,
];

export function listCategoryServices(category: CategoryId): Service[] {
  return SERVICE_CATALOG.filter((service) => service.category === category);
}
