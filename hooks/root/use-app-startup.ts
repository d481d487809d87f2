import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { FONT_FAMILIES } from '@/constants/theme';
import type { SessionService } from '@/services/session-service';

const FONTS = {
  ...MaterialIcons.font,
  [FONT_FAMILIES.regular]: IBMPlexSansArabic_400Regular,
  [FONT_FAMILIES.semibold]: IBMPlexSansArabic_600SemiBold,
  [FONT_FAMILIES.bold]: IBMPlexSansArabic_700Bold,
};

void SplashScreen.preventAutoHideAsync();

/**
 * Loads the fonts and the stored state behind the splash screen, and returns true when done.
 * A failure of either still opens the app, so that the emergency numbers stay reachable.
 */
export function useAppStartup(sessionService: SessionService): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void sessionService.restoreSession().finally(() => setIsSessionRestored(true));
  }, [sessionService]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady;
}
