import type { ReactElement } from 'react';
import { SignInFlow } from '@/components/auth/SignInFlow';
import { ServiceOutageContext } from '@/context/service-outage';
import { useIsSignedIn } from '@/hooks/auth/use-is-signed-in';
import { useUnavailableServiceCount } from '@/hooks/catalog/use-outages';
import { getRouteAccess, listServicesOfRoute } from '@/utils/route-access';
import { NationalGuard } from './NationalGuard';

interface RouteGuardProps {
  route: { name: string };
  children: ReactElement;
}

/**
 * Shows Sign-in in place of a screen that needs an account. The route never changes, so the screen
 * opens with its parameters after sign-in, and Sign-in leaves no entry in the back stack.
 */
function RouteGuard({ route, children }: RouteGuardProps): ReactElement {
  const isSignedIn = useIsSignedIn();
  const services = listServicesOfRoute(route.name);
  const unavailableCount = useUnavailableServiceCount(services);
  const access = getRouteAccess(route.name);

  if (access !== 'public' && !isSignedIn) {
    return <SignInFlow />;
  }
  const nationalService = services.find((service) => service.access === 'national');
  const isUnavailable = unavailableCount > 0 && unavailableCount === services.length;
  return (
    <ServiceOutageContext value={isUnavailable}>
      {nationalService ? (
        <NationalGuard service={nationalService}>{children}</NationalGuard>
      ) : (
        children
      )}
    </ServiceOutageContext>
  );
}

/** The `screenLayout` of every navigator. */
export function renderGuardedScreen({ route, children }: RouteGuardProps): ReactElement {
  return <RouteGuard route={route}>{children}</RouteGuard>;
}
