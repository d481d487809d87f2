import { useState } from 'react';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';
import type { EmiratePlate } from '@/utils/plates';
import { useLookup, type Lookup } from '../use-lookup';

export const FINE_SEARCH_MODES = ['plate', 'licence'] as const;
type FineSearchMode = (typeof FINE_SEARCH_MODES)[number];

export interface FineSearch {
  mode: FineSearchMode;
  setMode: (mode: FineSearchMode) => void;
  emirate: Schema<'Emirate'>;
  setEmirate: (emirate: Schema<'Emirate'>) => void;
  /** The look-up of the current mode. The other mode keeps its text and result. */
  lookup: Lookup<Schema<'FineList'>>;
  searchVehicle: (vehicle: EmiratePlate) => void;
}

export function useFineSearch(initialPlate: EmiratePlate): FineSearch {
  const { client } = useDependencies();
  const [mode, setMode] = useState<FineSearchMode>('plate');
  const [emirate, setEmirate] = useState(initialPlate.emirate);

  const plateLookup = useLookup({
    name: `plate-fines:${emirate}`,
    initialNumber: initialPlate.plate,
    fetchResult: (plate, signal) =>
      client.GET('/fines', { params: { query: { plate, emirate } }, signal }),
  });
  const licenceLookup = useLookup({
    name: 'licence-fines',
    fetchResult: (licenceNumber, signal) =>
      client.GET('/fines', { params: { query: { licenceNumber } }, signal }),
  });

  function searchVehicle(vehicle: EmiratePlate): void {
    setEmirate(vehicle.emirate);
    // submitNumber does nothing offline, and the field must still match the emirate.
    plateLookup.changeText(vehicle.plate);
    plateLookup.submitNumber(vehicle.plate);
  }

  const lookup = mode === 'plate' ? plateLookup : licenceLookup;
  return { mode, setMode, emirate, setEmirate, lookup, searchVehicle };
}
