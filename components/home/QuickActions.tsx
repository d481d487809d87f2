import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';

export function QuickActions(): ReactElement {
  const { tw } = useTheme();
  const { t } = useLocale();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={tw('gap-2', !isNarrow && 'flex-row')}>
      <Touchable
        onPress={() => router.navigate('/search')}
        className="min-h-12 grow flex-row items-center gap-2 rounded-control border border-inputBorder bg-surface px-3"
      >
        <Icon name="search" color="textMuted" />
        <Typography color="textMuted" className="shrink">
          {t('catalog.searchServices')}
        </Typography>
      </Touchable>
      <Button
        isCompact
        variant="danger"
        icon="call"
        label={t('emergency.shortTitle')}
        onPress={() => router.navigate('/emergency')}
      />
    </View>
  );
}
