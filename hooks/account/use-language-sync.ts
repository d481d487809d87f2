import { useEffect } from 'react';
import { useDependencies } from '@/context/dependencies';
import { useHome } from '../home/use-home';
import { useIsOnline } from '../use-is-online';
import { useLocale } from '../use-locale';

/** Keeps `user.language`, in which the server writes pushes and notices, equal to the app's. */
export function useLanguageSync(): void {
  const { client } = useDependencies();
  const { language } = useLocale();
  const isOnline = useIsOnline();
  const { data: home, dataUpdatedAt, refetch } = useHome();
  const needsUpdate = home?.user ? home.user.language !== language : false;

  useEffect(() => {
    if (needsUpdate && isOnline) {
      client
        .PATCH('/me', { body: { language } })
        .then(() => refetch())
        .catch(() => {
          // The next load of Home changes dataUpdatedAt, which repeats the request.
        });
    }
  }, [client, language, needsUpdate, isOnline, dataUpdatedAt, refetch]);
}
