import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SelectField } from '@/components/ui/SelectField';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { DirectoryControl } from '@/types/directory';

interface ResultsHeaderProps {
  resultCount: number | undefined;
  sort: DirectoryControl;
}

export function ResultsHeader({ resultCount, sort }: ResultsHeaderProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useLocale();
  const isNarrow = useIsNarrowLayout();
  const countText =
    resultCount === undefined ? null : t('directory.resultCount', { count: resultCount });
  useAnnouncement(countText);

  return (
    <View style={tw(!isNarrow && 'flex-row items-start gap-2')}>
      <View style={tw('min-h-12 justify-center', !isNarrow && 'flex-1')}>
        <SectionTitle title={countText ?? t('directory.results')} />
      </View>
      <View style={tw(!isNarrow && 'flex-1')}>
        <SelectField isLabelHidden {...sort} />
      </View>
    </View>
  );
}
