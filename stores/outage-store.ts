import { createStore } from 'zustand';
import type { Schema } from '@/types/api';

const OUTAGE_DURATION_MS = 30_000;

interface Outage {
  agency: Schema<'GatewayTarget'>;
  /** Identifies the query or action whose response named the agency. */
  source: string;
  expiresAtMs: number;
}

export const outageStore = createStore<{ outages: Outage[] }>(() => ({ outages: [] }));

/**
 * Replaces the outages that `source` reported earlier. An agency that `source` no longer names
 * counts as recovered, so its outages from other sources are removed too.
 */
export function reportOutages(source: string, agencies: Outage['agency'][]): void {
  const expiresAtMs = Date.now() + OUTAGE_DURATION_MS;
  const { outages } = outageStore.getState();
  const recoveredAgencies = outages
    .filter((outage) => outage.source === source && !agencies.includes(outage.agency))
    .map(({ agency }) => agency);
  outageStore.setState({
    outages: [
      ...outages.filter(
        (outage) => outage.source !== source && !recoveredAgencies.includes(outage.agency),
      ),
      ...agencies.map((agency) => ({ agency, source, expiresAtMs })),
    ],
  });
}

export function removeExpiredOutages(): void {
  outageStore.setState(({ outages }) => ({
    outages: outages.filter((outage) => outage.expiresAtMs > Date.now()),
  }));
}
