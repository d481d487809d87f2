import { Appearance, type ColorSchemeName } from 'react-native';

/** react-native-web does not implement `setColorScheme`. */
export function addMissingColorSchemeSetter(): void {
  Object.assign(Appearance, {
    setColorScheme(scheme: ColorSchemeName) {
      document.documentElement.style.colorScheme = scheme ?? 'light dark';
    },
  });
}
