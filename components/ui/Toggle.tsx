import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A switch that follows the app's direction; the platform's own follows the phone's language. */
export function Toggle({ label, isOn, onChange, isDisabled }: ToggleProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className="justify-center"
    >
      <View
        style={tw(
          'w-11 rounded-full p-1',
          isOn ? 'items-end bg-link' : 'items-start bg-inputBorder',
        )}
      >
        <View style={tw('h-4.5 w-4.5 rounded-full bg-surface')} />
      </View>
    </Touchable>
  );
}
