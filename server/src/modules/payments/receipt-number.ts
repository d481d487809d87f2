import { randomInt } from 'node:crypto';

/** Crockford's base 32, which omits the letters that resemble digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_LENGTH = 4;

function createGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

/** Has 60 random bits. With 40, numbers would start to collide at about a million receipts. */
export function createReceiptNumber(): string {
  return `LW-${createGroup()}-${createGroup()}-${createGroup()}`;
}
