import type { Service } from '@/constants/services/service';
import { useUser } from '../home/use-home';

/** Removes the services for nationals, unless the user is one. */
export function useVisibleServices(services: Service[]): Service[] {
  const isNational = useUser()?.isNational ?? false;
  return services.filter((service) => service.access !== 'national' || isNational);
}
