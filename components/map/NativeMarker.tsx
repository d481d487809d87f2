import { useEffect, useState, type ReactElement } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { SECOND_MS } from '@/constants/time';
import { useTheme } from '@/hooks/use-theme';
import type { Pin } from '@/types/map';
import { PIN_SIZE, PinMarker } from './PinMarker';

// Android draws a marker whose size it is not told into 100 × 100 pixels, and the library reports
// that size through a shadow node that the New Architecture does not use.
const MARKER_SIZE = Platform.OS === 'android' ? 100 / PixelRatio.get() : PIN_SIZE;

/** Draws `pin` once. To change its look, mount it again. */
export function NativeMarker({ pin }: { pin: Pin }): ReactElement {
  const { tw } = useTheme();
  // While it tracks view changes, a marker redraws its bitmap continuously.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), SECOND_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityLabel={pin.label}
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={tracksViewChanges}
      stopPropagation
      onPress={() => pin.onPress?.()}
    >
      <View
        collapsable={false}
        style={[tw('items-center justify-center'), { width: MARKER_SIZE, height: MARKER_SIZE }]}
      >
        <PinMarker pin={pin} />
      </View>
    </Marker>
  );
}
