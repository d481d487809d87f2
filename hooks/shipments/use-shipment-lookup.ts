import { useEffect } from 'react';
import { useDependencies } from '@/context/dependencies';
import { addRecentValue } from '@/stores/recent-values-store';
import type { Schema } from '@/types/api';
import { useLookup, type Lookup } from '../use-lookup';

/** Remembers each number that finds a shipment. */
export function useShipmentLookup(initialNumber?: string | string[]): Lookup<Schema<'Shipment'>> {
  const { client } = useDependencies();
  const lookup = useLookup({
    name: 'shipments',
    initialNumber,
    fetchResult: (trackingNumber, signal) =>
      client.GET('/shipments', { params: { query: { trackingNumber } }, signal }),
  });
  const foundNumber = lookup.query?.data?.trackingNumber;

  useEffect(() => {
    if (foundNumber) {
      addRecentValue('trackingNumbers', foundNumber);
    }
  }, [foundNumber]);

  return lookup;
}
