import { SERVICE_CATALOG } from '@/constants/service-catalog';

it('has 57 services', () => {
  expect(SERVICE_CATALOG).toHaveLength(57);
});

it('has services of 22 agencies', () => {
  const agencies = new Set(SERVICE_CATALOG.flatMap((service) => service.agency ?? []));

  expect(agencies.size).toBe(22);
});

it.each(['id', 'route'])('gives each service its own %s', (field) => {
  const values = SERVICE_CATALOG.map((service) => service[field]);

  expect(values).toEqual([...new Set(values)]);
});
