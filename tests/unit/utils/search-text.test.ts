import { tokenizeSearchText } from '@/utils/search-text';

it.each([
  ['الصيدلية', ['صيدليه']],
  ['صَيْدَلِيَّة', ['صيدليه']],
  ['صيـــدلية', ['صيدليه']],
  ['إقامة', ['اقامه']],
  ['Bur-Dubai', ['bur', 'dubai']],
])('tokenizes %s', (input, expected) => {
  expect(tokenizeSearchText(input)).toEqual(expected);
});
