import type { Static, TObject, TSchema } from 'typebox';
import { ApiError, hasErrorCode } from '../errors/api-error.js';
import type { AgencyId, GatewayTarget } from '../schemas/agencies.js';
import type { GatewayOperation } from './operation.js';

export interface AgencyGateway {
  /** Rejects with `agency_unavailable` unless a valid response arrives within the timeout. */
  call<Request extends TObject, Response extends TSchema>(
    operation: GatewayOperation<Request, Response>,
    request: NoInfer<Static<Request>>,
  ): Promise<Static<Response>>;
  /** Whether a call to `target` would be rejected without being sent. */
  isCircuitOpen(target: GatewayTarget): boolean;
  /** The agencies whose circuit opened recently and has not closed since. */
  listUnavailableAgencies(): AgencyId[];
  /** Calls `listener` for each call that rejects. */
  onFailure(listener: (target: GatewayTarget) => void): void;
  close(): Promise<void>;
}

export function createUnavailableError(agency: GatewayTarget): ApiError {
  return new ApiError('agency_unavailable', `agency ${agency} gave no valid response`, { agency });
}

/** Resolves to null when the agency is unavailable, for callers that can continue without it. */
export async function catchUnavailable<Result>(call: Promise<Result>): Promise<Result | null> {
  try {
    return await call;
  } catch (error) {
    if (hasErrorCode(error, 'agency_unavailable')) {
      return null;
    }
    throw error;
  }
}
