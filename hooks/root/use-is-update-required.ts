import { APP_VERSION } from '@/constants/config';
import { isOlderVersion } from '@/utils/version';
import { useHome } from '../home/use-home';

export function useIsUpdateRequired(): boolean {
  const minimumVersion = useHome().data?.minimumAppVersion;
  return minimumVersion !== undefined && isOlderVersion(APP_VERSION, minimumVersion);
}
