import type { Address } from '../../../src/modules/addresses/gateway.js';
import { AREAS, getSeededPointNear } from '../areas.js';
import { createSeededName } from '../place-names.js';
import { getSeededInteger } from '../random.js';

const NAME_TEMPLATES = [
  { ar: 'برج {}', en: '{} Tower' },
  { ar: 'بناية {}', en: '{} Building' },
  { ar: 'مساكن {}', en: '{} Residences' },
  { ar: 'مركز {} للأعمال', en: '{} Business Centre' },
];

export const ADDRESSES: Address[] = AREAS.flatMap((area) =>
  NAME_TEMPLATES.map((template, index) => {
    const seed = `address:${area.id}:${index}`;
    const streetNumber = getSeededInteger(`${seed}:street`, 2, 48);
    return {
      buildingCode: String(getSeededInteger(seed, 1_000_000_000, 4_999_999_999)),
      name: createSeededName(template, `address:${area.id}`, index),
      street: { ar: `شارع ${streetNumber}`, en: `Street ${streetNumber}` },
      area: area.name,
      ...getSeededPointNear(seed, area),
    };
  }),
);
