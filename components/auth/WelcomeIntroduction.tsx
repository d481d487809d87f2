import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BrandMark } from '@/components/ui/BrandMark';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { LanguageSelector } from './LanguageSelector';

export function WelcomeIntroduction(): ReactElement {
  const { tw } = useTheme();
  const { t } = useLocale();
  return (
    <View style={tw('grow justify-center gap-8 py-4')}>
      <View style={tw('items-center gap-3')}>
        <BrandMark size={96} />
        <Typography variant="amount" role="heading">
          {t('common.appName')}
        </Typography>
        <Typography variant="section" weight="regular" color="textMuted" className="text-center">
          {t('auth.tagline')}
        </Typography>
        <LanguageSelector />
      </View>
      <RowGroup>
        <ListRow icon="receipt-long" title={t('auth.benefits.pay')} />
        <ListRow icon="badge" title={t('auth.benefits.track')} />
        <ListRow icon="place" title={t('auth.benefits.find')} />
      </RowGroup>
    </View>
  );
}
