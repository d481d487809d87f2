import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { Schema } from '@/types/api';
import { SpeedLimitSign } from './SpeedLimitSign';

export function StreetCard({ street }: { street: Schema<'Street'> }): ReactElement {
  const { tw } = useTheme();
  const { t, language } = useLocale();
  const isNarrow = useIsNarrowLayout();
  return (
    <Card className={['gap-4 rounded-header p-4', !isNarrow && 'flex-row items-center']}>
      <SpeedLimitSign speedLimitKph={street.speedLimitKph} diameter={112} />
      <View style={tw('gap-1', !isNarrow && 'flex-1')}>
        <Typography variant="section">{street.name[language]}</Typography>
        <Typography color="textMuted">{street.area[language]}</Typography>
        <Typography variant="caption" color="textMuted">
          {t('roads.followSigns')}
        </Typography>
      </View>
    </Card>
  );
}
