import { ApiError } from '../../errors/api-error.js';
import { normalizeCharacters } from '../../input/characters.js';
import { normalizeCode } from '../../input/identifiers.js';
import { normalizeSearchText } from '../../input/search-text.js';
import { MAX_TRADE_NAME_LENGTH, type TradeNameRequest } from './schemas.js';

const SCRIPT_NEUTRAL_CHARACTERS = /[\d\p{M}\p{Pd} &.,،'’ـ]/gu;
const ARABIC_LETTERS = /^(?:(?=\p{L})\p{Script=Arabic}){2,}$/u;
const LATIN_LETTERS = /^\p{Script=Latin}{2,}$/u;

function normalizeName(input: string): string {
  return normalizeCharacters(input).replace(/\s+/g, ' ');
}

/** Checks the length again, because normalization expands ligatures. */
function isValidName(name: string, letterPattern: RegExp): boolean {
  const letters = name.replace(SCRIPT_NEUTRAL_CHARACTERS, '');
  return name.length <= MAX_TRADE_NAME_LENGTH && letterPattern.test(letters);
}

export function normalizeTradeNameRequest(request: TradeNameRequest): TradeNameRequest {
  const nameAr = normalizeName(request.nameAr);
  if (!isValidName(nameAr, ARABIC_LETTERS)) {
    throw new ApiError('arabic_name_invalid', 'nameAr must have 2 or more letters, all Arabic');
  }
  const nameEn = normalizeName(request.nameEn);
  if (!isValidName(nameEn, LATIN_LETTERS)) {
    throw new ApiError('english_name_invalid', 'nameEn must have 2 or more letters, all Latin');
  }
  return { nameAr, nameEn, activityCode: normalizeCode(request.activityCode) };
}

/** Equal for spellings that differ only in case, spacing, punctuation or diacritics. */
export function getTradeNameKey(name: string): string {
  return normalizeSearchText(name).replace(/[^\p{L}\d]/gu, '');
}
