import {
  circuitBreaker,
  CircuitState,
  ConsecutiveBreaker,
  BrokenCircuitError,
  handleWhen,
  type CircuitBreakerPolicy,
} from 'cockatiel';
import type { GatewayTarget } from '../schemas/agencies.js';
import type { Clock } from '../utils/time.js';
import { InvalidRequestError } from './http-transport.js';

const CONSECUTIVE_FAILURE_LIMIT = 10;
const HALF_OPEN_AFTER_MS = 5000;

/** Bounds the sockets and requests that a hanging agency holds before its first timeout. */
export const MAX_CONCURRENT_CALLS_PER_AGENCY = 250;

/** A circuit closes only on a call, so an idle agency stops counting as unavailable after this. */
const OUTAGE_REPORT_DURATION_MS = 30_000;

interface Circuit {
  policy: CircuitBreakerPolicy;
  activeCallCount: number;
  /** System time, as cockatiel uses for its half-open timer. */
  halfOpenAtMs: number;
  outageReportedUntilMs: number;
}

export class CircuitBreakers {
  private readonly circuits = new Map<GatewayTarget, Circuit>();

  constructor(private readonly clock: Clock) {}

  /** Rejects at once during the trial call, where cockatiel would wait for that call to end. */
  async execute<Result>(target: GatewayTarget, call: () => Promise<Result>): Promise<Result> {
    if (this.isOpen(target)) {
      throw new BrokenCircuitError();
    }
    const circuit = this.getCircuit(target);
    circuit.activeCallCount++;
    try {
      return await circuit.policy.execute(call);
    } finally {
      circuit.activeCallCount--;
    }
  }

  isOpen(target: GatewayTarget): boolean {
    const { policy, activeCallCount, halfOpenAtMs } = this.getCircuit(target);
    return (
      activeCallCount >= MAX_CONCURRENT_CALLS_PER_AGENCY ||
      policy.state === CircuitState.HalfOpen ||
      (policy.state === CircuitState.Open && Date.now() < halfOpenAtMs)
    );
  }

  hasRecentOutage(target: GatewayTarget): boolean {
    const { policy, outageReportedUntilMs } = this.getCircuit(target);
    return (
      policy.state !== CircuitState.Closed && this.clock.now().getTime() < outageReportedUntilMs
    );
  }

  private getCircuit(target: GatewayTarget): Circuit {
    return this.circuits.get(target) ?? this.createCircuit(target);
  }

  private createCircuit(target: GatewayTarget): Circuit {
    // One user's invalid input must not open the circuit for everyone.
    const agencyFailures = handleWhen((error) => !(error instanceof InvalidRequestError));
    const policy = circuitBreaker(agencyFailures, {
      breaker: new ConsecutiveBreaker(CONSECUTIVE_FAILURE_LIMIT),
      halfOpenAfter: HALF_OPEN_AFTER_MS,
    });
    const circuit = { policy, activeCallCount: 0, halfOpenAtMs: 0, outageReportedUntilMs: 0 };
    policy.onBreak(() => {
      circuit.halfOpenAtMs = Date.now() + HALF_OPEN_AFTER_MS;
      circuit.outageReportedUntilMs = this.clock.now().getTime() + OUTAGE_REPORT_DURATION_MS;
    });
    this.circuits.set(target, circuit);
    return circuit;
  }
}
