import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DepartureFields } from '@/components/journeys/DepartureFields';
import { EndpointsCard } from '@/components/journeys/EndpointsCard';
import { JourneyOptions } from '@/components/journeys/JourneyOptions';
import { LocationNotice } from '@/components/location/LocationNotice';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { MINUTE_MS } from '@/constants/time';
import { useJourneyEndpoints } from '@/hooks/journeys/use-journey-endpoints';
import { useRefreshJourneyPlan } from '@/hooks/journeys/use-journey-plan';
import { useCurrentPosition } from '@/hooks/location/use-current-position';
import { useLocale } from '@/hooks/use-locale';
import { useNowMs } from '@/hooks/use-now';
import { listDepartureSlots } from '@/utils/departure-slots';

export default function JourneysScreen(): ReactElement {
  const { t } = useLocale();
  const location = useCurrentPosition();
  const { from, to, usesCurrentLocation } = useJourneyEndpoints(location.position);
  const refreshPlan = useRefreshJourneyPlan();
  const slots = listDepartureSlots(useNowMs(MINUTE_MS));
  const [chosenSlot, setChosenSlot] = useState<string>();
  // Once the chosen time has passed, the journey leaves now.
  const departsAt = slots.find((slot) => slot === chosenSlot);

  const metroMapLink = (
    <Button
      variant="link"
      label={t('metroMap.title')}
      onPress={() => router.navigate('/metro-map')}
    />
  );
  return (
    <Screen title={t('journeys.title')} headerTrailing={metroMapLink} onRefresh={refreshPlan}>
      <EndpointsCard />
      {usesCurrentLocation && (
        <LocationNotice location={location} explanation={t('journeys.locationExplanation')} />
      )}
      <DepartureFields slots={slots} value={departsAt} onChange={setChosenSlot} />
      {from && to ? (
        <JourneyOptions from={from} to={to} departsAt={departsAt} />
      ) : (
        <StateMessage
          icon="alt-route"
          title={t('journeys.introductionTitle')}
          message={t('journeys.introduction')}
        />
      )}
    </Screen>
  );
}
