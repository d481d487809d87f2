import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Service } from '@/constants/services/service';
import { SECOND_MS } from '@/constants/time';
import { removeExpiredOutages, outageStore } from '@/stores/outage-store';

export function useUnavailableServiceCount(services: Service[]): number {
  return useStore(
    outageStore,
    ({ outages }) =>
      services.filter((service) => outages.some(({ agency }) => agency === service.agency)).length,
  );
}

/** Clears an outage mark that no response has repeated. */
export function useOutageExpiry(): void {
  const hasOutages = useStore(outageStore, ({ outages }) => outages.length > 0);
  useEffect(() => {
    if (!hasOutages) {
      return undefined;
    }
    const timer = setInterval(removeExpiredOutages, SECOND_MS);
    return () => clearInterval(timer);
  }, [hasOutages]);
}
