import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import { downloadPhoto } from '@/services/photo-requests';
import { TRANSIENT_QUERY } from '@/services/query-client';

export function usePhoto(id: string): UseQueryResult<{ photoBase64: string }> {
  const { client } = useDependencies();
  return useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['photos', id],
    queryFn: async ({ signal }) => ({ photoBase64: await downloadPhoto(client, id, signal) }),
    staleTime: 'static',
  });
}
