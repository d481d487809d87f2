import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  use,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { IsInsideSheetContext } from '@/context/sheet';
import { useLocale } from '@/hooks/use-locale';
import { useTextStyle } from '@/hooks/use-text-style';
import { useTheme } from '@/hooks/use-theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps extends FieldFrameProps, InputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For codes, card numbers, phone numbers and plates, which read left to right in Arabic too. */
  isLeftToRight?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  isLeftToRight,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { tw, colors, scheme } = useTheme();
  const { direction } = useLocale();
  const { fontFamily, fontSize } = useTextStyle('body');
  const [isFocused, setIsFocused] = useState(false);
  // The sheet moves above the keyboard only for its own input component.
  const Input = (
    use(IsInsideSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<InputProps>;

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      isFocused={isFocused}
    >
      {leading}
      <Input
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.link}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        autoCorrect={!isLeftToRight}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        // iOS scrolls a multiline field above the keyboard only if the field itself cannot scroll.
        scrollEnabled={!inputProps.multiline}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          tw(
            'min-w-0 flex-1 px-0 text-text',
            inputProps.multiline ? 'min-h-32 py-3' : 'min-h-11 py-0',
          ),
          {
            fontFamily,
            fontSize,
            // FieldFrame draws the focus border.
            outlineWidth: 0,
            outlineStyle: 'solid',
            writingDirection: isLeftToRight ? 'ltr' : direction,
            // On a text input, textAlign is physical: it does not follow the layout direction.
            textAlign: direction === 'rtl' ? 'right' : 'left',
          },
          style,
        ]}
      />
      {trailing}
    </FieldFrame>
  );
}
