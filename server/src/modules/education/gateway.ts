import { Type, type Static } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { ListOf, StringEnum } from '../../schemas/builders.js';
import { BalanceFils } from '../../schemas/common.js';
import { DirectorySite } from '../directory/schemas.js';

/** Best first. */
export const RATINGS = [
  'outstanding',
  'very_good',
  'good',
  'acceptable',
  'weak',
  'not_rated',
] as const;

export const InstitutionRating = StringEnum(RATINGS, { title: 'InstitutionRating' });

export const InstitutionType = StringEnum(['school', 'university'], { title: 'InstitutionType' });

export const Curriculum = StringEnum(['uk', 'us', 'indian', 'ib', 'ministry', 'french', 'other'], {
  title: 'Curriculum',
});

export const EducationLevel = StringEnum(
  ['kindergarten', 'primary', 'secondary', 'diploma', 'bachelor', 'master', 'doctorate'],
  { title: 'EducationLevel' },
);

export const Institution = Type.Object(
  {
    ...DirectorySite.properties,
    institutionType: InstitutionType,
    rating: InstitutionRating,
    curriculum: Curriculum,
    levels: Type.Array(Type.Object({ level: EducationLevel, annualFeeFils: BalanceFils }), {
      minItems: 1,
    }),
    studentCount: Type.Integer({ minimum: 0 }),
  },
  { title: 'Institution' },
);
export type Institution = Static<typeof Institution>;

export const listInstitutions = defineGatewayOperation({
  method: 'GET',
  path: '/institutions',
  summary: 'List every registered school and university',
  agency: 'education',
  request: Type.Object({}),
  response: ListOf(Institution),
});
