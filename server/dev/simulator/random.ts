import { createHash, randomInt } from 'node:crypto';

export function createRandomDigits(length: number): string {
  return Array.from({ length }, () => randomInt(10)).join('');
}

/** Returns a number in [0, 1) that depends on `seed` alone, for fixtures that must not change. */
export function getSeededFraction(seed: string): number {
  return createHash('sha256').update(seed).digest().readUInt32BE() / 2 ** 32;
}

/** Returns an integer from `minimum` through `maximum` that depends on `seed` alone. */
export function getSeededInteger(seed: string, minimum: number, maximum: number): number {
  return minimum + Math.floor(getSeededFraction(seed) * (maximum - minimum + 1));
}

export function getSeededItem<Item>(seed: string, items: readonly Item[]): Item {
  return items[getSeededInteger(seed, 0, items.length - 1)] as Item;
}
