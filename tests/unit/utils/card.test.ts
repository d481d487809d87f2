import { formatCardExpiry, formatCardNumber, isCardExpired } from '@/utils/card';

it.each([
  ['4242-4242-4242-4242', '4242 4242 4242 4242'],
  ['378282246310005', '3782 822463 10005'],
])('groups card number %s', (input, expected) => {
  expect(formatCardNumber(input)).toBe(expected);
});

it.each([
  ['0829', '08/29'],
  ['829', '08/29'],
  ['1/29', '01/29'],
  ['08 / 2029', '08/2029'],
  ['08/', '08'],
])('formats expiry %s as %s', (input, expected) => {
  expect(formatCardExpiry(input)).toBe(expected);
});

it.each([
  ['2029-08-31', false],
  ['2029-09-01', true],
])('on %s reports expiry 08/29 as expired: %s', (today, expected) => {
  expect(isCardExpired({ expiryMonth: 8, expiryYear: 2029 }, today)).toBe(expected);
});
