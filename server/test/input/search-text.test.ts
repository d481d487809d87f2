import { expect, it } from 'vitest';
import { normalizeSearchText } from '../../src/input/search-text.js';

it.each([
  ['الصيدلية', 'صيدليه'],
  ['صَيْدَلِيَّة', 'صيدليه'],
  ['صيـــدلية', 'صيدليه'],
  ['إقامة', 'اقامه'],
  ['مستشفى', 'مستشفي'],
  [' Bur-Dubai ', 'bur dubai'],
  ["%_'", "%_'"],
])('normalizes %s to %s', (input, expected) => {
  expect(normalizeSearchText(input)).toBe(expected);
});
