import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';
import { useLookup, type Lookup } from '../use-lookup';

export function useVisaApplicationLookup(
  initialNumber?: string | string[],
): Lookup<Schema<'VisaApplication'>> {
  const { client } = useDependencies();
  return useLookup({
    name: 'visa-application',
    initialNumber,
    fetchResult: (number, signal) =>
      client.POST('/tracked-visa-applications', { body: { number }, signal }),
  });
}

export function useTrackedVisaApplications(): Schema<'TrackedVisaApplication'>[] {
  const { api } = useDependencies();
  // Each look-up changes this list, so it is never fresh.
  const options = api.queryOptions('get', '/tracked-visa-applications', {}, { staleTime: 0 });
  return useQuery(options).data?.items ?? [];
}
