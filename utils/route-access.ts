import { SERVICE_CATALOG } from '@/constants/service-catalog';
import type { Access, Service } from '@/constants/services/service';

/** First path segments that are open to guests without being a service. */
const PUBLIC_SEGMENTS = [
  '(tabs)',
  '+not-found',
  'index',
  'nearby',
  'profile',
  'welcome',
  'sign-in',
  'search',
  'categories',
  'settings',
  'about',
];

/** `routeName` is a navigator's name for a route file, such as "bills/[provider]". */
function getFirstSegment(routeName: string): string {
  return routeName.split(/[/?]/).find((segment) => segment !== '') ?? '';
}

export function listServicesOfRoute(routeName: string): Service[] {
  const segment = getFirstSegment(routeName);
  return SERVICE_CATALOG.filter((service) => getFirstSegment(service.route) === segment);
}

/** A route that neither the catalog nor PUBLIC_SEGMENTS names requires an account. */
export function getRouteAccess(routeName: string): Access {
  if (PUBLIC_SEGMENTS.includes(getFirstSegment(routeName))) {
    return 'public';
  }
  return listServicesOfRoute(routeName)[0]?.access ?? 'account';
}
