import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { TFunction } from 'i18next';

type AuthenticationResult = 'succeeded' | 'failed' | 'not_enrolled';

/** Asks for the phone's biometrics, with its passcode as the fallback. */
export async function authenticateDeviceOwner(t: TFunction): Promise<AuthenticationResult> {
  try {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return 'not_enrolled';
    }
    const { success } = await authenticateAsync({
      promptMessage: t('appLock.prompt'),
      cancelLabel: t('common.cancel'),
    });
    return success ? 'succeeded' : 'failed';
  } catch {
    return 'failed';
  }
}
