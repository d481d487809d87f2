import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';
import { useLookup, type Lookup } from '../use-lookup';

export function useCourtCaseLookup(
  initialNumber?: string | string[],
): Lookup<{ items: Schema<'CourtCase'>[] }> {
  const { client } = useDependencies();
  return useLookup({
    name: 'court-cases',
    initialNumber,
    fetchResult: (number, signal) =>
      client.GET('/court-cases', { params: { query: { number } }, signal }),
  });
}
