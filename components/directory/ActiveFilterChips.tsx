import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { DirectoryControl } from '@/types/directory';

export function ActiveFilterChips({
  filters,
}: {
  filters: DirectoryControl[];
}): ReactElement | null {
  const { tw } = useTheme();
  const { t } = useLocale();

  const chips = filters.flatMap((filter) =>
    filter.options
      .filter((option) => option.value === filter.value)
      .map(({ label }) => (
        <Chip
          key={filter.label}
          icon="close"
          label={label}
          accessibilityLabel={t('directory.removeFilter', { label })}
          onPress={() => filter.onChange('')}
        />
      )),
  );
  return chips.length > 0 ? (
    <View style={tw('-my-1 flex-row flex-wrap gap-x-2')}>{chips}</View>
  ) : null;
}
