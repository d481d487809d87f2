import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';
import { useLookup, type Lookup } from '../use-lookup';

export function useLicenceLookup(): Lookup<Schema<'Licence'>> {
  const { client } = useDependencies();
  return useLookup({
    name: 'licence',
    fetchResult: (number, signal) =>
      client.GET('/licences/lookup', { params: { query: { number } }, signal }),
  });
}
