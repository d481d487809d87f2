import { useEffect, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { LocationNotice } from '@/components/location/LocationNotice';
import { Button } from '@/components/ui/Button';
import { FieldGroup } from '@/components/ui/FieldFrame';
import { useCurrentPosition } from '@/hooks/location/use-current-position';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { ViolationLocation } from '@/hooks/violations/use-violation-form';
import { joinDetails } from '@/utils/characters';
import { getDistanceMeters } from '@/utils/coordinates';
import { AddressChooser } from './AddressChooser';
import { ViolationMap } from './ViolationMap';

/** Two readings of one position differ by up to this distance. */
const POSITION_TOLERANCE_METERS = 20;

/** Starts at the user's position. A tap on the map or an address replaces it. */
export function LocationField(): ReactElement {
  const { tw } = useTheme();
  const { t, language } = useLocale();
  const currentPosition = useCurrentPosition();
  const { position } = currentPosition;
  const { field, fieldState } = useController<{ location?: ViolationLocation }, 'location'>({
    name: 'location',
    rules: { required: t('violations.locationRequired') },
  });
  const { value: location, onChange: setLocation } = field;
  const isAtPosition =
    position && location && getDistanceMeters(position, location) <= POSITION_TOLERANCE_METERS;

  useEffect(() => {
    if (position && !location) {
      setLocation(position);
    }
  }, [position, location, setLocation]);

  function describeLocation(): string {
    if (!location) {
      return t('violations.placePin');
    }
    if ('name' in location) {
      return joinDetails(location.name[language], location.area[language]);
    }
    return isAtPosition ? t('violations.atPosition') : t('violations.movePin');
  }

  return (
    <>
      <FieldGroup
        label={t('violations.location')}
        hint={describeLocation()}
        error={fieldState.error?.message}
      >
        <View style={tw('gap-2')}>
          <LocationNotice location={currentPosition} explanation={t('violations.locationReason')} />
          <AddressChooser onSelect={setLocation} />
          <ViolationMap location={location} onMapPress={setLocation} />
        </View>
      </FieldGroup>
      {position && !isAtPosition && (
        <Button
          variant="link"
          icon="my-location"
          label={t('location.useMyLocation')}
          onPress={() => setLocation(position)}
        />
      )}
    </>
  );
}
