import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { StateMessage } from '@/components/ui/StateMessage';
import { useHome } from '@/hooks/home/use-home';
import { useLocale } from '@/hooks/use-locale';

/** Shows the "Verify your ID" prompt in place of `children` until the user has verified one. */
export function IdentityGuard({ children }: PropsWithChildren): ReactNode {
  const { t } = useLocale();
  const homeQuery = useHome();

  if (homeQuery.data?.user?.isIdentityVerified) {
    return children;
  }
  return (
    <QueryView query={homeQuery}>
      {() => (
        <StateMessage
          icon="verified-user"
          title={t('identity.promptTitle')}
          message={t('identity.promptMessage')}
          button={{
            label: t('identity.verify'),
            onPress: () => router.navigate('/verify-identity'),
          }}
        />
      )}
    </QueryView>
  );
}
