import { getRecordRoute } from '@/utils/record-route';

it.each([
  ['visa_application', '201/2025/1234567', '/visa-tracking?number=201%2F2025%2F1234567'],
  ['deadline', 'fine:abu_dhabi:12 55870', '/fines?emirate=abu_dhabi&plate=12%2055870'],
  ['deadline', 'visa:self', '/visas'],
  ['deadline', 'unknown_type:1', '/deadlines'],
  ['deadline', null, '/deadlines'],
] as const)('routes kind %s with recordId %s to %s', (kind, recordId, expectedRoute) => {
  expect(getRecordRoute({ kind, recordId })).toBe(expectedRoute);
});
