import type { PropsWithChildren, ReactNode } from 'react';
import { IdentityGuard } from '@/components/identity/IdentityGuard';
import { Screen } from '@/components/ui/Screen';
import type { Service } from '@/constants/services/service';
import { useUser } from '@/hooks/home/use-home';
import { useLocale } from '@/hooks/use-locale';
import { NotFoundScreen } from './NotFoundScreen';

/** A screen for nationals does not exist for others. An unverified user may still be a national. */
export function NationalGuard({
  service,
  children,
}: PropsWithChildren<{ service: Service }>): ReactNode {
  const { language } = useLocale();
  const user = useUser();

  if (user?.isIdentityVerified) {
    return user.isNational ? children : <NotFoundScreen />;
  }
  return (
    <Screen title={service.name[language]}>
      <IdentityGuard />
    </Screen>
  );
}
