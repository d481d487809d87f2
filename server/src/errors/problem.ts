import { Type, type Static } from 'typebox';
import { GatewayTarget } from '../schemas/agencies.js';
import { StringEnum } from '../schemas/builders.js';
import { groupBy } from '../utils/group-by.js';
import { STATUS_BY_ERROR_CODE, type ErrorCode } from './error-codes.js';

export const PROBLEM_MEDIA_TYPE = 'application/problem+json';

export const Problem = Type.Object(
  {
    status: Type.Integer(),
    code: StringEnum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[], { title: 'ErrorCode' }),
    title: Type.String(),
    detail: Type.String({ description: 'For developers. Never shown to a user.' }),
    params: Type.Optional(
      Type.Unsafe<Record<string, string | number>>({
        type: 'object',
        additionalProperties: { anyOf: [{ type: 'string' }, { type: 'number' }] },
        description: 'Values for the translated message.',
      }),
    ),
    agency: Type.Optional(GatewayTarget),
  },
  { title: 'Problem' },
);
export type Problem = Static<typeof Problem>;

/** Builds one OpenAPI response per status, whose description lists the possible codes. */
export function describeProblemResponses(errorCodes: ErrorCode[]): Record<number, object> {
  const codesByStatus = groupBy([...new Set(errorCodes)], (code) => STATUS_BY_ERROR_CODE[code]);
  return Object.fromEntries(
    [...codesByStatus].map(([status, codes]) => [
      status,
      { description: codes.join(', '), content: { [PROBLEM_MEDIA_TYPE]: { schema: Problem } } },
    ]),
  );
}
