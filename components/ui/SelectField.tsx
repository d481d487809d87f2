import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useLocale } from '@/hooks/use-locale';
import { useTextStyle } from '@/hooks/use-text-style';
import { useTheme } from '@/hooks/use-theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SelectFieldProps<Value> extends FieldFrameProps {
  /** To start without a choice, include an option whose value is the empty string. */
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/**
 * Draws the chosen option itself, because the picker follows neither the app's direction nor its
 * font. iOS unfolds its wheel below the field; Android opens its dialog from an invisible picker.
 */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: SelectFieldProps<Value>): ReactElement {
  const { tw, colors } = useTheme();
  const { t } = useLocale();
  const { fontFamily } = useTextStyle('body');
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const hasWheel = Platform.OS === 'ios';
  const selectedLabel =
    options.find((option) => option.value === value)?.label ?? t('common.choose');

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsWheelOpen(!isWheelOpen);
  }

  const picker = (
    <Picker
      accessibilityLabel={frameProps.label}
      prompt={frameProps.label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      // TalkBack skips a view whose opacity is 0.
      style={!hasWheel && [tw('absolute inset-0'), { opacity: 0.01 }]}
      itemStyle={{ fontFamily, color: colors.text }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  return (
    <View>
      <FieldFrame {...frameProps} isFocused={isWheelOpen}>
        <View aria-hidden style={tw('flex-1 py-2')}>
          <Typography color={value === '' ? 'textMuted' : 'text'}>{selectedLabel}</Typography>
        </View>
        <Icon name={isWheelOpen ? 'expand-less' : 'expand-more'} color="textMuted" />
        {hasWheel ? (
          <Touchable
            role="combobox"
            aria-label={frameProps.label}
            aria-valuetext={selectedLabel}
            aria-expanded={isWheelOpen}
            onPress={toggleWheel}
            className="absolute inset-0"
          />
        ) : (
          picker
        )}
      </FieldFrame>
      {isWheelOpen && picker}
    </View>
  );
}
