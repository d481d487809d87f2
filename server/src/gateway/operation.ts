import type { Static, TObject, TSchema } from 'typebox';
import type { GatewayTarget } from '../schemas/agencies.js';

/**
 * One route of the city's gateway. The same definition validates responses at run time, types the
 * simulator and generates gateway-openapi.json. A business refusal is part of `response`: every
 * status other than 200 means that the agency is unavailable. Express alternatives with nullable
 * properties, because validation removes the properties that one branch of a union does not know.
 */
export interface GatewayOperation<
  Request extends TObject = TObject,
  Response extends TSchema = TSchema,
> {
  /** GET sends `request` as the query string; POST sends it as JSON. Personal data uses POST. */
  method: 'GET' | 'POST';
  path: string;
  summary: string;
  agency: GatewayTarget | ((request: Static<Request>) => GatewayTarget);
  request: Request;
  response: Response;
}

export function defineGatewayOperation<Request extends TObject, Response extends TSchema>(
  operation: GatewayOperation<Request, Response>,
): GatewayOperation<Request, Response> {
  return operation;
}

export function getOperationTarget<Request extends TObject>(
  { agency }: GatewayOperation<Request>,
  request: Static<Request>,
): GatewayTarget {
  return typeof agency === 'function' ? agency(request) : agency;
}
