import { Type, type Static } from 'typebox';

export const Latitude = Type.Number({ minimum: -90, maximum: 90 });
export const Longitude = Type.Number({ minimum: -180, maximum: 180 });

export const Coordinates = Type.Object({ lat: Latitude, lng: Longitude }, { title: 'Coordinates' });
export type Coordinates = Static<typeof Coordinates>;
