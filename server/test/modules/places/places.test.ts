import fastCheck from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { AREAS } from '../../../dev/simulator/areas.js';
import { createPlaceFixtures } from '../../../dev/simulator/places/place-fixtures.js';
import { replacePlaces } from '../../../src/modules/places/repository.js';
import { getDistanceMeters } from '../../../src/utils/distance.js';
import { startTestServer } from '../../support/test-server.js';

const DOWNTOWN = { lat: 25.19721, lng: 55.27443 };
const LONDON = { lat: 51.5072, lng: -0.1276 };
const PHARMACIES = createPlaceFixtures('pharmacy');

const server = await startTestServer();

function syncPlaces() {
  return server.app.jobs.runOnce('sync-places');
}

function requestPlaces(query = {}) {
  return server.guest.get(`/places?${new URLSearchParams({ type: 'pharmacy', ...query })}`);
}

async function listPlaces(query = {}) {
  return (await requestPlaces(query)).body.items;
}

async function listAllPages(query = {}) {
  const { items, nextCursor } = (await requestPlaces(query)).body;
  return nextCursor ? [...items, ...(await listAllPages({ ...query, cursor: nextCursor }))] : items;
}

function listSortedIds(places) {
  return places.map((place) => place.id).sort();
}

beforeEach(syncPlaces);

describe('nearest places', () => {
  const cityPoint = fastCheck.record({
    lat: fastCheck.integer({ min: 24_800, max: 25_400 }).map((value) => value / 1000),
    lng: fastCheck.integer({ min: 55_000, max: 55_600 }).map((value) => value / 1000),
  });
  const worldPoint = fastCheck.record({
    lat: fastCheck.integer({ min: -90, max: 90 }),
    lng: fastCheck.integer({ min: -180, max: 180 }),
  });
  const point = fastCheck.oneof({ arbitrary: cityPoint, weight: 3 }, worldPoint);

  it('are the same as those of a full scan', async () => {
    const points = fastCheck.array(point, { minLength: 1, maxLength: 400, size: 'max' });
    const origins = fastCheck.array(point, { minLength: 5, maxLength: 5 });

    const property = fastCheck.asyncProperty(points, origins, async (positions, userPositions) => {
      const places = positions.map((position, index) => ({
        ...PHARMACIES[0],
        ...position,
        id: String(index),
      }));
      await replacePlaces(server.database, 'pharmacy', places);

      for (const origin of userPositions) {
        // Distances are compared, because places at one distance may come in either order.
        const measureDistance = (place) => Math.round(getDistanceMeters(origin, place));
        const allDistances = places.map(measureDistance).sort((first, second) => first - second);

        expect((await listPlaces(origin)).map(measureDistance)).toEqual(allDistances.slice(0, 50));
      }
    });
    await fastCheck.assert(property, { seed: 20270315, numRuns: 40 });
  });

  it('are measured along the great circle', () => {
    expect(getDistanceMeters({ lat: 0, lng: 55 }, { lat: 90, lng: 0 })).toBeCloseTo(10_007_543, 0);
  });

  it('are found for a user far outside the city', async () => {
    expect(await listPlaces(LONDON)).toHaveLength(50);
  });

  it('are an empty list before the first sync', async () => {
    await server.database.deleteFrom('places').execute();

    expect(await listPlaces(DOWNTOWN)).toEqual([]);
  });

  it('can be limited to an area', async () => {
    const places = await listPlaces({ ...DOWNTOWN, area: 'Hatta' });

    expect(places.map((place) => place.area.en)).toEqual(['Hatta', 'Hatta', 'Hatta']);
  });

  it.each([
    [{ lat: 91, lng: 55 }, /lat must be <= 90/],
    [{ lat: 25, lng: -181 }, /lng must be >= -180/],
    [{ lat: 'Infinity', lng: 55 }, /lat must be/],
    [{ lat: 25 }, /must have property lng/],
  ])('are refused for the position %o, with the cause', async (position, expectedDetail) => {
    const { status, body } = await requestPlaces(position);

    expect(status).toBe(400);
    expect(body.detail).toMatch(expectedDetail);
  });
});

describe.each([
  ['/places', 'type=pharmacy&lat=25.19721&lng=55.27443'],
  ['/streets/nearest', 'lat=25.19721&lng=55.27443'],
  ['/journeys', 'fromLat=25.19721&fromLng=55.27443&toLat=25.27&toLng=55.31'],
])("the user's position in GET %s", (path, query) => {
  it('is not logged', async () => {
    await server.guest.get(`${path}?${query}`);

    expect(server.logLines.join('')).toContain(`"route":"${path}"`);
    expect(server.logLines.join('')).not.toMatch(/25\.19721|55\.27443/);
  });

  it('is not stored by an HTTP cache', async () => {
    const response = await server.guest.get(`${path}?${query}`);

    expect(response).toMatchObject({ status: 200, headers: { 'cache-control': 'no-store' } });
  });
});

describe('open24h', () => {
  it.each([
    ['with', DOWNTOWN],
    ['without', {}],
  ])('lists every 24-hour place %s a position', async (_label, position) => {
    const places = PHARMACIES.map((place, index) => ({ ...place, open24h: index >= 30 }));
    await replacePlaces(server.database, 'pharmacy', places);

    const items = await listPlaces({ ...position, open24h: true });

    expect(items.length).toBeGreaterThan(50);
    expect(listSortedIds(items)).toEqual(listSortedIds(places.slice(30)));
  });
});

describe('places by name', () => {
  it.each(['en', 'ar'])(
    'pages through every place in the order of its %s name',
    async (language) => {
      const expectedNames = PHARMACIES.map((place) => place.name[language]).sort(
        new Intl.Collator(language).compare,
      );

      const places = await listAllPages({ language });

      expect(places.map((place) => place.name[language])).toEqual(expectedNames);
    },
  );

  it('continues after a cursor whose place a sync has removed', async () => {
    const { items, nextCursor } = (await requestPlaces()).body;
    const expectedPage = await listPlaces({ cursor: nextCursor });
    const remainingPlaces = PHARMACIES.filter((place) => place.id !== items.at(-1).id);

    await replacePlaces(server.database, 'pharmacy', remainingPlaces);

    expect(await listPlaces({ cursor: nextCursor })).toEqual(expectedPage);
  });

  it.each([
    ['bur-dubai', 'Bur Dubai'],
    [' KARAM ', 'Al Karama'],
    ['Marina, Dubai', 'Dubai Marina'],
    ['كرامه', 'Al Karama'],
    ['الكَرَامـــة', 'Al Karama'],
    ['ام سقيم', 'Umm Suqeim'],
    ["'", "Za'abeel"],
  ])('matches the area text %s to %s', async (area, expectedArea) => {
    const places = await listPlaces({ area });

    expect(new Set(places.map((place) => place.area.en))).toEqual(new Set([expectedArea]));
  });

  it.each(['%', '_'])('takes %s in the area text literally', async (area) => {
    expect(await listPlaces({ area })).toEqual([]);
  });
});

describe('sync job', () => {
  it.each(['pharmacy', 'mosque'])('stores a %s in every area', async (type) => {
    const places = await listAllPages({ type });

    expect(new Set(places.map((place) => place.area.en)).size).toBe(AREAS.length);
  });

  it('removes a place that the gateway no longer lists', async () => {
    await replacePlaces(server.database, 'pharmacy', [{ ...PHARMACIES[0], id: 'closed' }]);
    expect(listSortedIds(await listPlaces())).toEqual(['closed']);

    await syncPlaces();

    expect(listSortedIds(await listAllPages())).toEqual(listSortedIds(PHARMACIES));
  });

  it('stores a place that the gateway lists twice as one row', async () => {
    await replacePlaces(server.database, 'pharmacy', [PHARMACIES[0], PHARMACIES[0]]);

    expect(await listPlaces()).toEqual([PHARMACIES[0]]);
  });

  it('keeps the previous rows when the gateway returns no places', async () => {
    const gatewayCall = vi.spyOn(server.app.dependencies.agencyGateway, 'call');
    gatewayCall.mockResolvedValue({ items: [] });

    await expect(syncPlaces().finally(() => gatewayCall.mockRestore())).rejects.toThrow('pharmacy');

    expect(await listAllPages()).toHaveLength(PHARMACIES.length);
  });

  it('keeps the previous rows when the gateway fails', async () => {
    server.simulator.faults.set('places', { mode: 'unavailable' });

    await expect(syncPlaces()).rejects.toThrow('pharmacy');

    expect(await listAllPages()).toHaveLength(PHARMACIES.length);
  });
});
