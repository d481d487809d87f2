import type { ClassValue } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useTheme } from '@/hooks/use-theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'className'> {
  className?: ClassValue;
}

/** The base of every control: at least 44 points, dimmed while pressed or disabled. */
export function Touchable({
  className,
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) =>
        tw('min-h-11 min-w-11', className, pressed && 'opacity-60', disabled && 'opacity-50')
      }
      {...pressableProps}
    />
  );
}
