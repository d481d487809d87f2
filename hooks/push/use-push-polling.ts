import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { SECOND_MS } from '@/constants/time';
import { useDependencies } from '@/context/dependencies';
import { getPushToken } from '@/services/push/push-token';
import { sessionStore } from '@/stores/session-store';
import { useLocale } from '../use-locale';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** As a query, polling pauses offline and in the background, and resumes at once after either. */
export function usePushPolling(): void {
  const { pushService } = useDependencies();
  const { language } = useLocale();
  const userId = useStore(sessionStore, (state) => state.session?.userId);

  useQuery({
    // A new key registers the token again without waiting for the interval.
    queryKey: ['push', 'poll', userId, language],
    queryFn: async () => {
      await pushService.register(getPushToken());
      await pushService.fetchMessages();
      return null;
    },
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
    meta: { isTransient: true, isPublic: true },
  });
}
