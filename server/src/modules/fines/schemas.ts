import { Type, type Static } from 'typebox';
import { TypedIdentifier, Uuid } from '../../schemas/common.js';
import { Emirate } from '../vehicles/plates.js';
import { FineDetails } from './gateway.js';

const Fine = Type.Object({ id: Uuid, ...FineDetails.properties }, { title: 'Fine' });

export const FineList = Type.Object(
  {
    items: Type.Array(Fine),
    isRegistered: Type.Boolean({ description: 'False for an unknown plate or licence number.' }),
  },
  { title: 'FineList' },
);
export type FineList = Static<typeof FineList>;

export const FineQuery = Type.Object({
  plate: Type.Optional(TypedIdentifier),
  emirate: Type.Optional(Emirate),
  licenceNumber: Type.Optional(TypedIdentifier),
});
export type FineQuery = Static<typeof FineQuery>;
