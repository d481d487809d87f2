import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import { showToast } from '@/stores/toast-store';
import type { Coordinates } from '@/types/map';
import { useLocale } from './use-locale';

interface ExternalApps {
  dialNumber: (phoneNumber: string) => void;
  /** Opens driving directions in the phone's map app. */
  openDirections: (destination: Coordinates) => void;
  openSettings: () => void;
  openAppStore: () => void;
}

async function launchApp(launch: () => Promise<unknown>, failureMessage: string): Promise<void> {
  try {
    await launch();
  } catch {
    showToast(failureMessage, 'danger');
  }
}

async function openDialer(phoneNumber: string): Promise<void> {
  const url = `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
  try {
    await Linking.openURL(url);
  } catch (error) {
    // iOS also rejects when the user cancels its confirmation of the call.
    if (!(await Linking.canOpenURL(url))) {
      throw error;
    }
  }
}

function getDirectionsUrl({ lat, lng }: Coordinates): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=driving`;
}

/** Apple assigns the listing's address on first submission; until then this opens the App Store. */
function getAppStoreUrl(): string {
  const config = Constants.expoConfig;
  return Platform.OS === 'ios'
    ? (config?.ios?.appStoreUrl ?? 'https://apps.apple.com')
    : `https://play.google.com/store/apps/details?id=${config?.android?.package}`;
}

export function useExternalApps(): ExternalApps {
  const { t } = useLocale();
  return {
    dialNumber: (phoneNumber) => {
      void launchApp(() => openDialer(phoneNumber), t('common.callUnavailable', { phoneNumber }));
    },
    openDirections: (destination) => {
      const url = getDirectionsUrl(destination);
      void launchApp(() => Linking.openURL(url), t('common.routeUnavailable'));
    },
    openSettings: () => {
      void launchApp(() => Linking.openSettings(), t('common.settingsUnavailable'));
    },
    openAppStore: () => {
      void launchApp(() => Linking.openURL(getAppStoreUrl()), t('appUpdate.storeUnavailable'));
    },
  };
}
