import { isRunningInExpoGo } from 'expo';
import { Fragment, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  PROVIDER_DEFAULT,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapStyleElement,
} from 'react-native-maps';
import type { Palette } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { MapProps } from '@/types/map';
import { NativeMarker } from './NativeMarker';

// Expo Go on iOS does not include Google's SDK.
const MAP_PROVIDER = isRunningInExpoGo() ? PROVIDER_DEFAULT : PROVIDER_GOOGLE;

/** Google's provider ignores `userInterfaceStyle`, so it takes the theme's colours instead. */
function createMapStyle(colors: Palette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.surfaceSunken }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textMuted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.surface }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.surface }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.infoTint }] },
    { featureType: 'poi', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  ];
}

export function NativeMap({ region, pins, userPosition, onMapPress }: MapProps): ReactElement {
  const { scheme, colors } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const { lat: latitude, lng: longitude } = region.center;
  const { latSpan: latitudeDelta, lngSpan: longitudeDelta } = region;

  // Android discards a camera move that arrives before the map is ready.
  useEffect(() => {
    if (isReady) {
      mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
    }
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  // Under the New Architecture, the iOS map loses a marker that is inserted before another, and
  // can then crash. Any change therefore replaces every marker, so that each one is appended.
  const markersKey = pins.map(({ id, icon, isSelected }) => `${id}:${icon}:${isSelected}`).join();

  function reportMapPress(coordinate: LatLng): void {
    onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={MAP_PROVIDER}
      initialRegion={{ latitude, longitude, latitudeDelta, longitudeDelta }}
      userInterfaceStyle={scheme}
      customMapStyle={createMapStyle(colors)}
      showsUserLocation={Boolean(userPosition)}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent }) => reportMapPress(nativeEvent.coordinate)}
      // Google's map reports a tap on a place's label as this event instead.
      onPoiClick={({ nativeEvent }) => reportMapPress(nativeEvent.coordinate)}
    >
      <Fragment key={markersKey}>
        {pins.map((pin) => (
          <NativeMarker key={pin.id} pin={pin} />
        ))}
      </Fragment>
    </MapView>
  );
}
