import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/hooks/use-locale';
import { useScreenInsets } from '@/hooks/use-screen-insets';
import { useTheme } from '@/hooks/use-theme';
import { goBack } from '@/services/navigation';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface ScreenHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, trailing }: ScreenHeaderProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useLocale();
  const { isTabScreen } = useScreenInsets();
  return (
    <View style={tw('min-h-14 flex-row items-center pe-4', isTabScreen ? 'ps-4' : 'ps-1')}>
      {!isTabScreen && <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />}
      <Typography variant={isTabScreen ? 'title' : 'section'} role="heading" className="flex-1">
        {title}
      </Typography>
      {trailing}
    </View>
  );
}
