import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { IconName } from '@/types/icons';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { className: 'bg-primary px-4.5', color: 'onPrimary' },
  secondary: { className: 'border border-inputBorder px-3', color: 'text' },
  danger: { className: 'bg-dangerTint px-3', color: 'danger' },
  link: { className: '', color: 'link' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Replaces `label` for screen readers, where the label alone does not name the target. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isPending?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isCompact,
  isPending,
  isDisabled,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      className={[
        'flex-row items-center justify-center gap-2 rounded-control py-2',
        !isCompact && variant !== 'link' && 'min-h-12.5',
        className,
      ]}
    >
      {isPending && <ActivityIndicator color={colors[color]} />}
      {!isPending && icon && <Icon name={icon} color={color} />}
      <Typography weight="semibold" color={color} className="shrink text-center">
        {label}
      </Typography>
    </Touchable>
  );
}
