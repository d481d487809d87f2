import type { ReactElement } from 'react';
import type { ColorToken } from '@/constants/theme';
import type { IconName } from '@/types/icons';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="items-center justify-center"
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
