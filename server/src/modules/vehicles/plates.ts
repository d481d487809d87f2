import { Type, type Static } from 'typebox';
import { normalizePlate } from '../../input/identifiers.js';
import { StringEnum } from '../../schemas/builders.js';
import { TypedIdentifier } from '../../schemas/common.js';

export const Emirate = StringEnum(
  ['dubai', 'abu_dhabi', 'sharjah', 'ajman', 'umm_al_quwain', 'ras_al_khaimah', 'fujairah'],
  { title: 'Emirate' },
);

/** A normalized plate is unique only within its emirate. */
export const PlateKey = Type.Object({
  emirate: Emirate,
  plate: Type.String({ minLength: 1, maxLength: 8 }),
});
export type PlateKey = Static<typeof PlateKey>;

export const TypedPlate = Type.Object({ emirate: Type.Optional(Emirate), plate: TypedIdentifier });
export type TypedPlate = Static<typeof TypedPlate>;

export function normalizePlateKey({ emirate = 'dubai', plate }: TypedPlate): PlateKey {
  return { emirate, plate: normalizePlate(plate) };
}

export function formatPlateKey({ emirate, plate }: PlateKey): string {
  return `${emirate}:${plate}`;
}
