import { expect, it } from 'vitest';
import { createJourneyPlan } from '../../../dev/simulator/transport/journey-planner.js';
import { STATIONS } from '../../../dev/simulator/transport/metro-network.js';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();
const locations = [
  ...(await server.guest.get('/journeys/locations')).body.items,
  { name: { en: 'London' }, lat: 51.5072, lng: -0.1276 },
];

async function planJourneys(fromName: string, toName: string, overrides = {}) {
  const [from, to] = [fromName, toName].map((name) =>
    locations.find((location) => location.name.en === name),
  );
  const query = {
    fromLat: from.lat,
    fromLng: from.lng,
    toLat: to.lat,
    toLng: to.lng,
    ...overrides,
  };
  return (await server.guest.get(`/journeys?${new URLSearchParams(query)}`)).body;
}

function findMetroJourney(plan) {
  return plan.items.find((journey) => journey.legs.some((leg) => leg.mode === 'metro'));
}

it('changes lines at an interchange', async () => {
  const journey = findMetroJourney(await planJourneys('Airport Terminal 1', 'Gold Souq'));

  expect(journey.transferCount).toBe(1);
  expect(journey.legs.map((leg) => leg.metroRide)).toMatchObject([
    { lineName: { en: 'Red Line' }, toStation: { en: 'Union' }, stopCount: 4 },
    { lineName: { en: 'Green Line' }, terminus: { en: 'Creek' }, stopCount: 2 },
  ]);
});

it('connects every pair of stations by metro', () => {
  const unconnectedPairs = STATIONS.flatMap((from) =>
    STATIONS.filter(
      (to) => to !== from && !findMetroJourney(createJourneyPlan(from, to, server.clock.now())),
    ).map((to) => [from.name.en, to.name.en]),
  );

  expect(unconnectedPairs).toEqual([]);
});

it('takes a taxi to a distant station and walks from a near one', async () => {
  const journey = findMetroJourney(await planJourneys('Mirdif', 'Dubai Marina'));

  expect(journey.legs.map((leg) => leg.mode)).toEqual(['taxi', 'metro', 'walk']);
});

it('puts a free walk first when it is the fastest', async () => {
  const plan = await planJourneys('Deira', 'Naif');

  expect(plan.items[0]).toMatchObject({ fareFils: 0, legs: [{ mode: 'walk' }] });
});

it.each([
  ['Union', 300],
  ['Financial Centre', 500],
  ['Expo 2020', 750],
])('prices the metro from Centrepoint to %s at %i fils', async (toName, expectedFareFils) => {
  const journey = findMetroJourney(await planJourneys('Centrepoint', toName));

  expect(journey.fareFils).toBe(expectedFareFils);
});

it.each([
  ['on a weekday night', '2027-03-16T03:00:00+04:00', '2027-03-16T01:00:00.000Z'],
  [
    'when the ride would end after midnight',
    '2027-03-15T23:45:00+04:00',
    '2027-03-16T01:00:00.000Z',
  ],
  ['before 08:00 on a Sunday', '2027-03-21T06:00:00+04:00', '2027-03-21T04:00:00.000Z'],
])(
  'gives the opening time instead of a metro journey %s',
  async (_label, departsAt, expectedOpening) => {
    const plan = await planJourneys('Union', 'DMCC', { departsAt });

    expect(findMetroJourney(plan)).toBeUndefined();
    expect(plan.metroOpensAt).toBe(expectedOpening);
  },
);

it('offers the metro after midnight on a Friday night', async () => {
  const plan = await planJourneys('Union', 'DMCC', { departsAt: '2027-03-20T00:05:00+04:00' });

  expect(findMetroJourney(plan)).toBeDefined();
});

it.each([
  ['Union', 'journey_endpoints_identical'],
  ['London', 'journey_outside_city'],
])('answers a journey from %s to Union with %s', async (fromName, code) => {
  expect(await planJourneys(fromName, 'Union')).toMatchObject({ status: 422, code });
});

it.each([
  ['fromLat', '90.1'],
  ['departsAt', '2027-06-30T23:59:60Z'],
  ['departsAt', '9999-12-31T23:59:00Z'],
])('refuses %s=%s and names the parameter', async (name, value) => {
  const problem = await planJourneys('Union', 'DMCC', { [name]: value });

  expect(problem).toMatchObject({ status: 400, detail: expect.stringContaining(name) });
});
