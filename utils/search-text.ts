import { normalizeCharacters } from './characters';

/** Splits into words, folding case, diacritics, tatweel, Arabic letter variants and the article. */
export function tokenizeSearchText(input: string): string[] {
  return normalizeCharacters(input)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u064b-\u065f\u0670]|\u0640/g, '')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي')
    .split(/[^a-z\d\u0621-\u064a]+/)
    .map((word) => word.replace(/^ال(?=..)/, ''))
    .filter((word) => word !== '');
}
