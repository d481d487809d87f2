import { describe, expect, it } from 'vitest';
import { listInstitutions, RATINGS } from '../../../src/modules/education/gateway.js';
import { listDoctors } from '../../../src/modules/health-directory/gateway.js';
import { startTestServer } from '../../support/test-server.js';

const { app, guest, simulator } = await startTestServer();

async function getPage(path: string, query: object = {}) {
  return (await guest.get(`${path}?${new URLSearchParams({ limit: '100', ...query })}`)).body;
}

async function listSchools(query: object = {}) {
  return (await getPage('/institutions', { institutionType: 'school', ...query })).items;
}

async function listSchoolIds(query: object) {
  return (await listSchools(query)).map((school) => school.id);
}

function listDistinctValues(items, getValue) {
  return [...new Set(items.map(getValue))];
}

describe('search', () => {
  it.each(['amal najjar', 'NAJJAR, Amal', 'dr amal-najjar', 'امل نجار', 'أَمَل النـجار'])(
    'finds a doctor by "%s"',
    async (search) => {
      const { items } = await getPage('/doctors', { search });

      expect(items.map((doctor) => doctor.name.en)).toEqual(['Dr. Amal Najjar']);
    },
  );

  it('finds doctors by their specialty', async () => {
    const { items } = await getPage('/doctors', { search: 'dentist' });

    expect(listDistinctValues(items, (doctor) => doctor.specialty.id)).toEqual(['dentistry']);
  });

  it.each(['%', '_', '.*'])('treats %s as literal text', async (search) => {
    const page = await getPage('/health-facilities', { search });

    expect(page).toEqual({ items: [], nextCursor: null, totalCount: 0 });
  });

  it('serves different searches from one gateway call', async () => {
    await Promise.all(['amal', 'basel', 'dana'].map((search) => getPage('/doctors', { search })));

    expect(simulator.getCallCount(listDoctors)).toBe(1);
  });

  it('names the agency during its outage', async () => {
    await app.publicData.invalidate(listInstitutions);
    simulator.faults.set('education', { mode: 'unavailable' });

    const problem = await getPage('/institutions', { institutionType: 'school' });

    expect(problem).toMatchObject({ status: 503, agency: 'education' });
  });
});

describe('pagination', () => {
  it('returns each entry once, also among equal sort values', async () => {
    const query = { institutionType: 'university', sort: 'best_rating' };
    const { items } = await getPage('/institutions', query);

    const firstPage = await getPage('/institutions', { ...query, limit: 13 });
    const cursor = firstPage.nextCursor;
    const secondPage = await getPage('/institutions', { ...query, limit: 13, cursor });

    expect([...firstPage.items, ...secondPage.items]).toEqual(items);
    expect(secondPage).toMatchObject({ nextCursor: null, totalCount: 26 });
  });

  it('rejects a cursor that is not among the results', async () => {
    expect((await getPage('/doctors', { cursor: 'school-1' })).code).toBe('validation_failed');
  });
});

describe('sorting', () => {
  it.each(['ar', 'en'])('orders by the %s name', async (language) => {
    const names = (await listSchools({ language })).map((school) => school.name[language]);

    expect(names).toEqual(names.toSorted(new Intl.Collator(language).compare));
  });

  it('orders schools from the best rating to unrated', async () => {
    const schools = await listSchools({ sort: 'best_rating' });

    expect(listDistinctValues(schools, (school) => school.rating)).toEqual(RATINGS);
  });

  it.each([
    ['lowest_fee', '/institutions', (school) => school.levels[0].annualFeeFils],
    ['highest_fee', '/institutions', (school) => -school.levels[0].annualFeeFils],
    ['most_experience', '/doctors', (doctor) => -doctor.experienceYears],
    ['most_specialties', '/health-facilities', (facility) => -facility.specialties.length],
  ])('orders by %s', async (sort, path, getValue) => {
    const values = (await getPage(path, { institutionType: 'school', sort })).items.map(getValue);

    expect(values).toEqual(values.toSorted((first, second) => first - second));
  });

  it('orders by the fee of the chosen level', async () => {
    const schools = await listSchools({ level: 'secondary', sort: 'lowest_fee' });

    const fees = schools.map((school) => school.levels.at(-1).annualFeeFils);
    expect(fees).toEqual(fees.toSorted((first, second) => first - second));
  });
});

describe('health filters', () => {
  it('combines the specialty and the facility type of doctors', async () => {
    const query = { specialtyId: 'paediatrics', facilityType: 'clinic' };

    const { items } = await getPage('/doctors', query);

    expect(listDistinctValues(items, (doctor) => doctor.specialty.id)).toEqual(['paediatrics']);
    expect(listDistinctValues(items, (doctor) => doctor.facility.facilityType)).toEqual(['clinic']);
  });

  it('keeps the hospitals that offer a specialty', async () => {
    const query = { specialtyId: 'paediatrics', facilityType: 'hospital' };

    const { items } = await getPage('/health-facilities', query);

    const expectedIds = ['hospital-1', 'hospital-2', 'hospital-6', 'hospital-8'];
    expect(items.map((facility) => facility.id).sort()).toEqual(expectedIds);
  });

  it('lists each specialty once', async () => {
    expect((await guest.get('/specialties')).body.items).toHaveLength(11);
  });
});

describe('education filters', () => {
  it.each([
    ['rating', 'very_good'],
    ['curriculum', 'ib'],
    ['institutionType', 'university'],
  ])('keeps only institutions whose %s is %s', async (name, value) => {
    const institutions = await listSchools({ [name]: value });

    expect(listDistinctValues(institutions, (institution) => institution[name])).toEqual([value]);
  });

  it('has results for every area that it offers', async () => {
    const query = { institutionType: 'university' };
    const { items: areas } = await getPage('/institution-areas', query);

    const pages = await Promise.all(
      areas.map(({ id }) => getPage('/institutions', { ...query, areaId: id })),
    );

    expect(pages.map((page) => page.items[0].area)).toEqual(areas);
    expect(pages.flatMap((page) => page.items)).toHaveLength(26);
  });

  it('includes a fee that equals both bounds of the range', async () => {
    const [school] = await listSchools();
    const feeFils = school.levels[0].annualFeeFils;

    expect(await listSchoolIds({ minFeeFils: feeFils, maxFeeFils: feeFils })).toContain(school.id);
  });

  it('excludes a school whose fees are all below minFeeFils', async () => {
    const [school] = await listSchools();
    const minFeeFils = school.levels.at(-1).annualFeeFils + 1;

    expect(await listSchoolIds({ minFeeFils })).not.toContain(school.id);
  });

  it('applies maxFeeFils to the chosen level', async () => {
    const school = (await listSchools()).find(({ levels }) => levels.length === 3);
    const maxFeeFils = school.levels[0].annualFeeFils;

    expect(await listSchoolIds({ level: 'secondary', maxFeeFils })).not.toContain(school.id);
  });

  it('omits the levels whose fee is outside the range', async () => {
    const minFeeFils = 5_000_000;

    const levels = (await listSchools({ minFeeFils })).flatMap((school) => school.levels);

    expect(listDistinctValues(levels, (level) => level.annualFeeFils >= minFeeFils)).toEqual([
      true,
    ]);
  });
});

describe.each(['/doctors', '/health-facilities', '/institutions'])('GET %s/{id}', (path) => {
  it('returns a listed entry', async () => {
    const [entry] = (await getPage(path, { institutionType: 'school' })).items;

    expect((await guest.get(`${path}/${entry.id}`)).body).toEqual(entry);
  });

  it('answers 404 for an unknown id', async () => {
    expect((await guest.get(`${path}/unknown`)).status).toBe(404);
  });
});
