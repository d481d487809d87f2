import { expect, it } from 'vitest';
import { ADDRESSES } from '../../../dev/simulator/municipality/address-fixtures.js';
import { startTestServer } from '../../support/test-server.js';

const [ADDRESS] = ADDRESSES;
const CODE = ADDRESS.buildingCode;

const server = await startTestServer();

function searchAddresses(query: string) {
  return server.guest.get(`/addresses?${new URLSearchParams({ query })}`);
}

it.each([
  ['a space', `${CODE.slice(0, 5)} ${CODE.slice(5)}`],
  ['a hyphen and a direction mark', `\u200f${CODE.slice(0, 5)}-${CODE.slice(5)}`],
  ['Arabic-Indic digits', CODE.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit])],
])('finds a building code typed with %s', async (_label, query) => {
  expect((await searchAddresses(query)).body.items).toEqual([ADDRESS]);
});

it.each(['en', 'ar'])('finds a building by its %s name and area', async (language) => {
  const response = await searchAddresses(`${ADDRESS.name[language]}, ${ADDRESS.area[language]}`);

  expect(response.body.items).toEqual([ADDRESS]);
});

it('returns an empty list for text that matches nothing', async () => {
  expect((await searchAddresses('%')).body).toEqual({ items: [] });
});

it.each([
  ['12345', 'building_code_invalid'],
  ['99999 99999', 'building_code_not_found'],
])('answers the code %s with %s', async (query, code) => {
  expect((await searchAddresses(query)).body).toMatchObject({ status: 422, code });
});
