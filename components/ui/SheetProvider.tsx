import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useStore } from 'zustand';
import { useTheme } from '@/hooks/use-theme';
import { sheetStore } from '@/stores/sheet-store';

function useHasOpenSheet(): boolean {
  return useStore(sheetStore, ({ openCount }) => openCount > 0);
}

/** Wraps an open sheet, as a sibling of the screens. VoiceOver ignores a modal view's siblings. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const { tw } = useTheme();
  const hasOpenSheet = useHasOpenSheet();
  return (
    <View
      accessibilityViewIsModal={hasOpenSheet}
      pointerEvents="box-none"
      style={tw('absolute inset-0')}
    >
      {children}
    </View>
  );
}

/** Draws sheets above `children`. Android has no modal flag, so there `children` are hidden instead. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const { tw } = useTheme();
  const hasOpenSheet = useHasOpenSheet();
  return (
    <BottomSheetModalProvider>
      <View
        // Without this, hiding the view would move its native children to a new parent.
        collapsable={false}
        aria-hidden={hasOpenSheet && Platform.OS === 'android'}
        style={tw('flex-1')}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
