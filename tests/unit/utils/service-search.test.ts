import { SERVICE_CATALOG } from '@/constants/service-catalog';
import { createServiceSearch } from '@/utils/service-search';

const searchServices = createServiceSearch(SERVICE_CATALOG);

it.each([
  ['dewa', 'electricity_water_bill'],
  ['pay my dewa bill', 'electricity_water_bill'],
  ['wether', 'weather'],
  ['اذان', 'prayer_times'],
])('ranks the right service first for %s', (query, expectedId) => {
  expect(searchServices(query)[0].id).toBe(expectedId);
});

it.each(['', '%', '_', "'"])('finds nothing for %j', (query) => {
  expect(searchServices(query)).toEqual([]);
});
