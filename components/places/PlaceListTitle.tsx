import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Toggle } from '@/components/ui/Toggle';
import { Typography } from '@/components/ui/Typography';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';

interface PlaceListTitleProps {
  title: string;
  open24hToggle?: { isOn: boolean; onChange: (isOn: boolean) => void };
}

export function PlaceListTitle({ title, open24hToggle }: PlaceListTitleProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useLocale();
  const isNarrow = useIsNarrowLayout();
  const toggle = open24hToggle && (
    <View style={tw('flex-row items-center justify-between gap-3')}>
      <View aria-hidden style={tw('shrink')}>
        <Typography>{t('places.open24h')}</Typography>
      </View>
      <Toggle label={t('places.open24h')} {...open24hToggle} />
    </View>
  );
  return (
    <View style={tw('min-h-11 justify-center')}>
      <SectionTitle title={title} trailing={!isNarrow && toggle} />
      {isNarrow && toggle}
    </View>
  );
}
