import { RECORDS_SERVICES } from './services/records';
import { SUBMISSIONS_SERVICES } from './services/submissions';
import { FAMILY_SERVICES } from './services/family';
import { PLACES_SERVICES } from './services/places';
import { PUSH_SERVICES } from './services/push';
import { ACCOUNT_SERVICES } from './services/account';
import { DRIVING_SERVICES } from './services/driving';
import { PAYABLES_SERVICES } from './services/payables';
import type { CategoryId } from './categories';
import { CORE_SERVICES } from './services/core';
import type { Service } from './services/service';

/** Home, the category lists, search, the route guard and the outage marks all read this list. */
export const SERVICE_CATALOG: Service[] = [
  ...CORE_SERVICES,
  ...PAYABLES_SERVICES,
  ...DRIVING_SERVICES,
  ...ACCOUNT_SERVICES,
  ...PUSH_SERVICES,
  ...PLACES_SERVICES,
  ...FAMILY_SERVICES,
  ...SUBMISSIONS_SERVICES,
  ...RECORDS_SERVICES,
];

export function listCategoryServices(category: CategoryId): Service[] {
  return SERVICE_CATALOG.filter((service) => service.category === category);
}
