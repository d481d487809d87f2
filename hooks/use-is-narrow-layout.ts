import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { TEXT_SCALES } from '@/constants/theme';
import { preferencesStore } from '@/stores/preferences-store';

const MIN_ROW_WIDTH = 300;

/** True when the text is so large for the screen that side-by-side content must stack. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const textSize = useStore(preferencesStore, (preferences) => preferences.textSize);
  return width / (fontScale * TEXT_SCALES[textSize]) < MIN_ROW_WIDTH;
}
