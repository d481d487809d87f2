import { DEFAULT_EMIRATE, EMIRATES } from '@/constants/emirates';
import type { Schema } from '@/types/api';

export type EmiratePlate = Pick<Schema<'Vehicle'>, 'emirate' | 'plate'>;

export const EMPTY_PLATE: EmiratePlate = { emirate: DEFAULT_EMIRATE, plate: '' };

/** Leaves room for the spaces, hyphens and direction marks of a pasted plate. */
export const MAX_PLATE_TEXT_LENGTH = 20;

/** Reads the optional `emirate` and `plate` parameters of a route. */
export function parsePlateParams({ emirate, plate }: Record<string, unknown>): EmiratePlate {
  return {
    emirate: EMIRATES.find((candidate) => candidate === emirate) ?? DEFAULT_EMIRATE,
    plate: typeof plate === 'string' ? plate.slice(0, MAX_PLATE_TEXT_LENGTH) : '',
  };
}
