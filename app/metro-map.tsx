import { useState, type ReactElement } from 'react';
import { MetroMapImage } from '@/components/metro-map/MetroMapImage';
import { StationList } from '@/components/metro-map/StationList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocale } from '@/hooks/use-locale';

export default function MetroMapScreen(): ReactElement {
  const { t } = useLocale();
  const [view, setView] = useState<'map' | 'stations'>('map');
  return (
    <Screen title={t('metroMap.title')} isScrollable={false}>
      <SegmentedControl
        label={t('metroMap.title')}
        options={[
          { value: 'map', label: t('metroMap.map'), icon: 'map' },
          { value: 'stations', label: t('metroMap.stations'), icon: 'directions-subway' },
        ]}
        value={view}
        onChange={setView}
      />
      {view === 'map' ? <MetroMapImage /> : <StationList />}
    </Screen>
  );
}
