import { Type, type Static } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { ListOf, StringEnum } from '../../schemas/builders.js';
import { AgencyReference, LocalizedText } from '../../schemas/common.js';
import { DirectoryOption, DirectorySite } from '../directory/schemas.js';

export const FacilityType = StringEnum(['hospital', 'medical_centre', 'clinic'], {
  title: 'FacilityType',
});

const facilitySummaryProperties = { ...DirectorySite.properties, facilityType: FacilityType };

export const HealthFacility = Type.Object(
  {
    ...facilitySummaryProperties,
    open24h: Type.Boolean(),
    openingHours: LocalizedText,
    specialties: Type.Array(DirectoryOption),
  },
  { title: 'HealthFacility' },
);
export type HealthFacility = Static<typeof HealthFacility>;

export const Doctor = Type.Object(
  {
    id: AgencyReference,
    name: LocalizedText,
    specialty: DirectoryOption,
    experienceYears: Type.Integer({ minimum: 0 }),
    spokenLanguages: Type.Array(LocalizedText),
    facility: Type.Object(facilitySummaryProperties),
  },
  { title: 'Doctor' },
);
export type Doctor = Static<typeof Doctor>;

export const listDoctors = defineGatewayOperation({
  method: 'GET',
  path: '/doctors',
  summary: 'List every registered doctor',
  agency: 'health',
  request: Type.Object({}),
  response: ListOf(Doctor),
});

export const listHealthFacilities = defineGatewayOperation({
  method: 'GET',
  path: '/health-facilities',
  summary: 'List every registered clinic and hospital',
  agency: 'health',
  request: Type.Object({}),
  response: ListOf(HealthFacility),
});
