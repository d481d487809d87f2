import { createMapRegion, getDistanceMeters } from '@/utils/coordinates';
import { createFinderRegion } from '@/utils/places';

const DOWNTOWN = { lat: 25.2, lng: 55.27 };
const DEIRA = { lat: 25.27, lng: 55.31 };
const LONDON = { lat: 51.51, lng: -0.13 };

it('measures a degree of latitude as 111 km', () => {
  expect(getDistanceMeters({ lat: 25, lng: 55 }, { lat: 26, lng: 55 })).toBeCloseTo(111_195, 0);
});

it('frames a nearby user together with the places', () => {
  const region = createFinderRegion([DEIRA], DOWNTOWN);

  expect(region.center.lat).toBeCloseTo(25.235, 5);
  expect(region.latSpan).toBeGreaterThan(DEIRA.lat - DOWNTOWN.lat);
});

it('frames the places alone for a user far outside the city', () => {
  expect(createFinderRegion([DEIRA, DOWNTOWN], LONDON)).toEqual(createMapRegion([DEIRA, DOWNTOWN]));
});
