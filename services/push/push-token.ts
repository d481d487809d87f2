import { randomUUID } from 'expo-crypto';
import { pushStore } from '@/stores/push-store';

/** Returns this installation's push token, which the first call creates. */
export function getPushToken(): string {
  const storedToken = pushStore.getState().token;
  if (storedToken) {
    return storedToken;
  }
  const token = randomUUID();
  pushStore.setState({ token });
  return token;
}
