// Hermes has no Intl.PluralRules, so the module must bring its own.
delete Intl.PluralRules;
const { LOCALES } = require('@/services/locale');

it.each([
  [0, 'دون تبديل'],
  [1, 'تبديل واحد'],
  [2, 'تبديلان'],
  [3, '3 تبديلات'],
  [11, '11 تبديلًا'],
  [100, '100 تبديل'],
])('uses the Arabic plural form for %i', (count, expected) => {
  expect(LOCALES.ar.t('journeys.transfers', { count })).toBe(expected);
});

it.each([
  ['en', 'AED 1,234.50'],
  ['ar', '1,234.50 د.إ'],
])('formats an amount in %s', (language, expected) => {
  expect(LOCALES[language].formatAmount(123_450)).toBe(expected);
});

it.each([
  ['en', '9 Jan 2027, 12:41 AM'],
  ['ar', '9 يناير 2027، 12:41 ص'],
])("formats an instant in the city's time in %s", (language, expected) => {
  expect(LOCALES[language].formatDateTime('2027-01-08T20:41:00Z')).toBe(expected);
});

it('isolates a phone number inside an Arabic sentence', () => {
  expect(LOCALES.ar.t('auth.codeSent', { recipient: '+971 50 123 4567' })).toContain(
    '\u2066+971 50 123 4567\u2069',
  );
});
