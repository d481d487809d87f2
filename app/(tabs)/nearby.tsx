import { useState, type ReactElement } from 'react';
import { PlaceFinder } from '@/components/places/PlaceFinder';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PLACE_TYPE_ICONS, PLACE_TYPES, type PlaceType } from '@/constants/place-types';
import { useLocale } from '@/hooks/use-locale';

export default function NearbyScreen(): ReactElement {
  const { t } = useLocale();
  const [type, setType] = useState<PlaceType>('pharmacy');
  const options = PLACE_TYPES.map((value) => ({
    value,
    label: t(`places.filters.${value}`),
    icon: PLACE_TYPE_ICONS[value],
  }));
  return (
    <Screen title={t('common.tabs.nearby')} isScrollable={false}>
      <SegmentedControl
        isScrollable
        label={t('places.type')}
        options={options}
        value={type}
        onChange={setType}
      />
      <PlaceFinder type={type} />
    </Screen>
  );
}
