import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { IconBubble } from '@/components/ui/IconBubble';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { ENDPOINT_ICONS } from '@/constants/journey-icons';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { journeyStore, swapJourneyEndpoints, type EndpointRole } from '@/stores/journey-store';

function EndpointButton({ role }: { role: EndpointRole }): ReactElement {
  const { tw } = useTheme();
  const { t, language } = useLocale();
  const endpoint = useStore(journeyStore, (endpoints) => endpoints[role]);
  const name =
    endpoint?.kind === 'current_location'
      ? t('journeys.currentLocation')
      : endpoint?.name[language];
  return (
    <Touchable
      onPress={() => router.navigate(`/journeys/${role}`)}
      className="flex-row items-center gap-3 py-2.5"
    >
      <IconBubble name={endpoint ? ENDPOINT_ICONS[endpoint.kind] : 'search'} />
      <View style={tw('flex-1')}>
        <Typography variant="caption" color="textMuted">
          {t(`journeys.${role}.label`)}
        </Typography>
        <Typography weight="semibold" color={name ? 'text' : 'link'}>
          {name ?? t(`journeys.${role}.choose`)}
        </Typography>
      </View>
    </Touchable>
  );
}

export function EndpointsCard(): ReactElement {
  const { tw } = useTheme();
  const { t } = useLocale();
  return (
    <Card className="flex-row items-center gap-1 pe-1 ps-3">
      <View style={tw('flex-1')}>
        <EndpointButton role="origin" />
        <View style={tw('border-t border-border')} />
        <EndpointButton role="destination" />
      </View>
      <IconButton
        icon="swap-vert"
        color="link"
        label={t('journeys.swap')}
        onPress={swapJourneyEndpoints}
      />
    </Card>
  );
}
