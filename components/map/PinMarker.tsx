import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/use-theme';
import type { Pin } from '@/types/map';

export const PIN_SIZE = 32;

export function PinMarker({ pin }: { pin: Pin }): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw(
          'max-h-full max-w-full items-center justify-center rounded-full border-2',
          pin.isSelected ? 'border-primary bg-onPrimary' : 'border-onPrimary bg-primary',
        ),
        { width: PIN_SIZE, height: PIN_SIZE },
      ]}
    >
      <Icon name={pin.icon} size={16} color={pin.isSelected ? 'primary' : 'onPrimary'} />
    </View>
  );
}
