import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlaceFinder } from '@/components/places/PlaceFinder';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { Screen } from '@/components/ui/Screen';
import { PLACE_TYPES } from '@/constants/place-types';
import { useLocale } from '@/hooks/use-locale';

export default function PlacesScreen(): ReactElement {
  const { t } = useLocale();
  const params = useLocalSearchParams();
  const type = PLACE_TYPES.find((candidate) => candidate === params.type);

  if (!type) {
    return <NotFoundScreen />;
  }
  return (
    <Screen title={t(`places.titles.${type}`)} isScrollable={false}>
      <PlaceFinder type={type} initialOpen24h={params.open24h === 'true'} />
    </Screen>
  );
}
