import { components } from '@/server/openapi.json';
import { countCharacters, FREE_TEXT_LIMITS } from '@/utils/free-text';

it("has the limits of the API's FreeText schema", () => {
  expect(components.schemas.FreeText).toMatchObject(FREE_TEXT_LIMITS);
});

it.each([
  ['10 spaces', 0, ' '.repeat(10)],
  ['inner but not outer whitespace', 3, ' a b\n'],
  ['1,000 emoji', 1000, '😀'.repeat(1000)],
])('counts %s as %i characters', (_description, expectedCount, text) => {
  expect(countCharacters(text)).toBe(expectedCount);
});
