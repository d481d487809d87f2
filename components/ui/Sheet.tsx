import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { IsInsideSheetContext } from '@/context/sheet';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLocale } from '@/hooks/use-locale';
import { useScreenInsets } from '@/hooks/use-screen-insets';
import { useTheme } from '@/hooks/use-theme';
import { registerOpenSheet } from '@/stores/sheet-store';
import { IconButton } from './IconButton';
import { SheetContainer } from './SheetProvider';
import { Typography } from './Typography';

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

/** The children render above the navigator, so they cannot read the screen's route or contexts. */
export function Sheet({
  title,
  isOpen,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const { tw } = useTheme();
  const { t } = useLocale();
  const { top, safeBottom } = useScreenInsets();
  const isVisible = useIsFocused() && isOpen;
  const modalRef = useRef<BottomSheetModal>(null);
  // Dismissing a modal that is not presented keeps it from ever opening again.
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isVisible) {
      // A keyboard that the screen's own field opened would cover the sheet.
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isVisible;
  }, [isVisible]);

  useEffect(() => (isVisible ? registerOpenSheet() : undefined), [isVisible]);
  useAndroidBackButton(onClose, isVisible);
  useAnnouncement(isVisible ? title : null);

  function reportDismissalByGesture(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible sheet is one element to a screen reader, which hides its fields.
      accessible={false}
      topInset={top}
      containerComponent={SheetContainer}
      handleComponent={null}
      backgroundComponent={null}
      backdropComponent={Backdrop}
      style={tw('rounded-t-header bg-surface')}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      onDismiss={reportDismissalByGesture}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          // A flattened view has no native view to receive VoiceOver's escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[tw('gap-3 px-4 pt-3'), { paddingBottom: safeBottom }]}
        >
          <View style={tw('flex-row items-center')}>
            <Typography variant="section" role="heading" className="flex-1">
              {title}
            </Typography>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
