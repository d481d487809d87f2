import { setTimeout } from 'node:timers/promises';
import type { Fault } from '../dev/simulator/faults.js';
import { getSeededInteger, getSeededItem } from '../dev/simulator/random.js';
import type { Simulator } from '../dev/simulator/simulator.js';
import { FOUNDATION_IDS } from '../src/modules/donations/gateway.js';
import { chargePayment } from '../src/modules/payments/gateway.js';
import { PROVIDERS } from '../src/schemas/agencies.js';
import type { ApiCluster } from './api-cluster.js';

export const FAULT_MODES: Fault['mode'][] = [
  'drop_response',
  'unavailable',
  'reject_credit',
  'timeout',
  'invalid_body',
  'delay',
];

const PAID_AGENCIES = [...PROVIDERS, ...FOUNDATION_IDS, 'police', 'transport', 'economy'] as const;
const CHARGES_BETWEEN_FAULTS = 35;
const MAX_CHARGES_PER_FAULT = 5;
/** A fault that opens the circuit breakers stops the charges that would end it. */
const MAX_FAULT_DURATION_MS = 1000;
/** Up to twice the gateway timeout, so that some charges arrive after their cancellation. */
export const MAX_DELAY_MS = 2000;
const POLL_INTERVAL_MS = 5;

/** Paces faults and kills by the count of charges, so that a slow machine gets the same mix. */
export class Disruptions {
  faultCount = 0;
  killCount = 0;

  constructor(
    private readonly simulator: Simulator,
    private readonly isRunning: () => boolean,
  ) {}

  /** Gives each mode in turn to the payment service, and a seeded one to a seeded agency. */
  async injectFaults(runSeed: string): Promise<void> {
    const { faults } = this.simulator;
    while (await this.waitForCharges(CHARGES_BETWEEN_FAULTS)) {
      const seed = `${runSeed}:fault${this.faultCount}`;
      const mode = FAULT_MODES[this.faultCount % FAULT_MODES.length] as Fault['mode'];
      const agencyMode = getSeededItem(`${seed}:mode`, FAULT_MODES);
      const delayMs = getSeededInteger(`${seed}:delay`, 0, MAX_DELAY_MS);
      faults.set('payments', { mode, delayMs });
      faults.set(getSeededItem(`${seed}:agency`, PAID_AGENCIES), { mode: agencyMode, delayMs });
      await this.waitForCharges(
        getSeededInteger(seed, 1, MAX_CHARGES_PER_FAULT),
        AbortSignal.timeout(MAX_FAULT_DURATION_MS),
      );
      faults.clear();
      this.faultCount++;
    }
  }

  /** Each kill follows the arrival of a charge, so payments are in flight. */
  async killReplicas(cluster: ApiCluster, chargesPerKill: number): Promise<void> {
    while (await this.waitForCharges(chargesPerKill)) {
      await cluster.killOldestReplica();
      this.killCount++;
      await cluster.startMissingReplicas();
    }
  }

  /** Resolves to false if the run ends before `chargeCount` more charges reach the simulator. */
  private async waitForCharges(chargeCount: number, timeout?: AbortSignal): Promise<boolean> {
    const targetCount = this.simulator.getCallCount(chargePayment) + chargeCount;
    while (
      this.isRunning() &&
      !timeout?.aborted &&
      this.simulator.getCallCount(chargePayment) < targetCount
    ) {
      await setTimeout(POLL_INTERVAL_MS);
    }
    return this.isRunning();
  }
}
