import { SERVICE_CATALOG } from '@/constants/service-catalog';
import { createServiceSearch } from '@/utils/service-search';

const searchServices = createServiceSearch(SERVICE_CATALOG);

function searchIds(query: string) {
  return searchServices(query).map((service) => service.id);
}

it.each([
  ['dewa', 'electricity_water_bill'],
  ['pay my dewa bill', 'electricity_water_bill'],
  ['wether', 'weather'],
  ['اذان', 'prayer_times'],
  ['salik', 'toll_topup'],
  ['nol', 'fare_card_topup'],
  ['ejari', 'tenancy_contracts'],
  ['makani', 'address_lookup'],
  ['mulkiya', 'vehicle_renewal'],
  ['speeding ticket', 'fines'],
  ['مخالفات', 'fines'],
  ['pharmcy', 'pharmacies'],
  ['صيدليه', 'pharmacies'],
  ['اقامة', 'visas'],
  ['light bill', 'electricity_water_bill'],
  ['black points', 'fines'],
  ['parking fine', 'fines'],
  ['bus timings', 'journey_planner'],
  ['call police', 'emergency_numbers'],
  ['اقامة زوجتي', 'dependant_visas'],
  ['وين شحنتي', 'shipment_tracking'],
])('ranks the right service first for %s', (query, expectedId) => {
  expect(searchServices(query)[0].id).toBe(expectedId);
});

it.each([
  ['is it going to rain', 'weather'],
  ['where is my parcel', 'shipment_tracking'],
  ['استعلام عن المخالفات', 'fines'],
])('ignores the stop words in %s', (query, expectedId) => {
  expect(searchServices(query)[0].id).toBe(expectedId);
});

it('ranks an exact keyword above a similar word in a name', () => {
  const ids = searchServices('ac not working').map((service) => service.id);

  expect(ids.slice(0, 2)).toEqual(['maintenance_requests', 'parking']);
});

it.each(['', '%', '_', "'"])('finds nothing for %j', (query) => {
  expect(searchServices(query)).toEqual([]);
});

it('ranks an exact keyword above a longer word in a name', () => {
  expect(searchIds('car')[0]).not.toBe('fare_card_topup');
});

it('finds a word that follows a conjunction and the article in a name', () => {
  expect(searchIds('مياه')).toContain('electricity_water_bill');
});

it('finds services after the article and one typed letter', () => {
  expect(searchIds('الص')).toContain('pharmacies');
});
