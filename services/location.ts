import { Accuracy, getCurrentPositionAsync } from 'expo-location';
import { Platform } from 'react-native';
import { SECOND_MS } from '@/constants/time';
import type { Coordinates } from '@/types/map';

const POSITION_TIMEOUT_MS = 8 * SECOND_MS;

// iOS waits for the requested accuracy, which for High can outlast the timeout indoors. Android
// uses GPS only from High, and needs it without a network.
const ACCURACY = Platform.OS === 'ios' ? Accuracy.Balanced : Accuracy.High;

/** Rejects after POSITION_TIMEOUT_MS, because expo-location has no timeout of its own. */
export async function readCurrentPosition(): Promise<Coordinates> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`No position arrived within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
  });
  // Closing Android's settings dialog refocuses the app, which would refetch and open it again.
  const options = { accuracy: ACCURACY, mayShowUserSettingsDialog: false };
  try {
    const { coords } = await Promise.race([getCurrentPositionAsync(options), timeout]);
    return { lat: coords.latitude, lng: coords.longitude };
  } finally {
    clearTimeout(timer);
  }
}
