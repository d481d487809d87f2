import { useState, type ReactElement } from 'react';
import { Pressable, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PIN_SIZE, PinMarker } from '@/components/map/PinMarker';
import { useTheme } from '@/hooks/use-theme';
import type { Coordinates, MapProps } from '@/types/map';

const DECORATIVE_STREETS = 'M5 100 75 0M35 100 100 18M0 6 75 100M48 0 100 68M0 60 28 100';

/** Stands in for react-native-maps. Pins are to scale; the streets are decoration. */
export function BrowserMap({
  region: { center, latSpan, lngSpan },
  pins,
  userPosition,
  onMapPress,
}: MapProps): ReactElement {
  const { tw, colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const lngScale = Math.cos((center.lat * Math.PI) / 180);
  const pointsPerDegree = Math.min(height / latSpan, width / (lngSpan * lngScale));

  function getMarkerStyle({ lat, lng }: Coordinates): ViewStyle {
    return {
      position: 'absolute',
      left: (width - PIN_SIZE) / 2 + (lng - center.lng) * lngScale * pointsPerDegree,
      top: (height - PIN_SIZE) / 2 - (lat - center.lat) * pointsPerDegree,
    };
  }

  function reportMapPress({ nativeEvent }: GestureResponderEvent): void {
    onMapPress?.({
      lat: center.lat - (nativeEvent.locationY - height / 2) / pointsPerDegree,
      lng: center.lng + (nativeEvent.locationX - width / 2) / (pointsPerDegree * lngScale),
    });
  }

  return (
    <View style={tw('flex-1')} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <View
        style={tw('absolute inset-0')}
        onStartShouldSetResponder={() => true}
        onResponderRelease={reportMapPress}
      >
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Path
            d={DECORATIVE_STREETS}
            stroke={colors.surface}
            strokeWidth={7}
            vectorEffect="non-scaling-stroke"
            fill="none"
          />
        </Svg>
      </View>
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.label}
          style={getMarkerStyle(pin)}
          onPress={() => pin.onPress?.()}
        >
          <PinMarker pin={pin} />
        </Pressable>
      ))}
      {userPosition && (
        <View
          style={[
            getMarkerStyle(userPosition),
            tw('rounded-full bg-info/20 p-2'),
            { pointerEvents: 'none' },
          ]}
        >
          <View style={tw('h-4 w-4 rounded-full border-2 border-surface bg-info')} />
        </View>
      )}
    </View>
  );
}
