import { SERVICE_CATALOG } from '@/constants/service-catalog';
import { getRouteAccess } from '@/utils/route-access';

it.each(SERVICE_CATALOG)('gives the route of $id access $access', ({ route, access }) => {
  expect(getRouteAccess(route)).toBe(access);
});

it('requires an account for a route that is not declared', () => {
  expect(getRouteAccess('undeclared/[id]')).toBe('account');
});
