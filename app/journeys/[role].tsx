import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { EndpointChoices } from '@/components/journeys/EndpointChoices';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useLocale } from '@/hooks/use-locale';
import { ENDPOINT_ROLES, setJourneyEndpoint } from '@/stores/journey-store';

export default function JourneyEndpointScreen(): ReactElement {
  const { t } = useLocale();
  const params = useLocalSearchParams();
  const [text, setText] = useState('');
  const role = ENDPOINT_ROLES.find((candidate) => candidate === params.role);

  if (!role) {
    return <NotFoundScreen />;
  }
  return (
    <Screen title={t(`journeys.${role}.choose`)} isScrollable={false}>
      <SearchField autoFocus label={t('journeys.search')} value={text} onChangeText={setText} />
      <EndpointChoices
        searchText={text.trim()}
        onSelect={(endpoint) => {
          setJourneyEndpoint(role, endpoint);
          router.dismissTo('/journeys');
        }}
      />
    </Screen>
  );
}
