import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import type { IconName } from '@/types/icons';
import { Chip } from './Chip';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Keeps the options on one line that scrolls to the screen's edges, instead of wrapping. */
  isScrollable?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: SegmentedControlProps<Value>): ReactElement {
  const { tw } = useTheme();
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={tw('flex-row gap-x-2', isScrollable ? 'px-4' : 'flex-wrap')}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) {
    return group;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={tw('-mx-4 shrink-0 grow-0')}
    >
      {group}
    </ScrollView>
  );
}
