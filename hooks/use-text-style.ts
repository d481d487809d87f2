import {
  FONT_FAMILIES,
  TEXT_SCALES,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '@/constants/theme';
import { useStore } from 'zustand';
import { preferencesStore } from '@/stores/preferences-store';

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export function useTextStyle(variant: TextVariant, weight?: FontWeight): FontStyle {
  const textSize = useStore(preferencesStore, (preferences) => preferences.textSize);
  const metrics = TEXT_VARIANTS[variant];
  // Five tab labels share one row, so they keep their size, as in the platforms' own tab bars.
  const scale = variant === 'tab' ? 1 : TEXT_SCALES[textSize];
  return {
    fontFamily: FONT_FAMILIES[weight ?? metrics.weight],
    fontSize: metrics.fontSize * scale,
    lineHeight: metrics.lineHeight * scale,
  };
}
