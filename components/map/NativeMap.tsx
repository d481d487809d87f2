import { isRunningInExpoGo } from 'expo';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_DEFAULT, PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from '@/hooks/use-theme';
import type { MapProps } from '@/types/map';
import { PinMarker } from './PinMarker';

// Expo Go on iOS does not include Google's SDK.
const MAP_PROVIDER = isRunningInExpoGo() ? PROVIDER_DEFAULT : PROVIDER_GOOGLE;

export function NativeMap({
  region,
  pins,
  userPosition,
  onPinPress,
  onMapPress,
}: MapProps): ReactElement {
  const { scheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const { lat: latitude, lng: longitude } = region.center;
  const { latSpan: latitudeDelta, lngSpan: longitudeDelta } = region;

  useEffect(() => {
    mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={MAP_PROVIDER}
      initialRegion={{ latitude, longitude, latitudeDelta, longitudeDelta }}
      userInterfaceStyle={scheme}
      showsUserLocation={Boolean(userPosition)}
      toolbarEnabled={false}
      onPress={({ nativeEvent: { coordinate } }) =>
        onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          accessibilityLabel={pin.label}
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          anchor={{ x: 0.5, y: 0.5 }}
          onPress={() => onPinPress?.(pin.id)}
        >
          <PinMarker pin={pin} />
        </Marker>
      ))}
    </MapView>
  );
}
