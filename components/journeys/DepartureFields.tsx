import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SelectField } from '@/components/ui/SelectField';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocale } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import { getCityDate } from '@/utils/city-date';
import { filterSlotsByDate, findSlotOnDate } from '@/utils/departure-slots';

const NOW = 'now';

interface DepartureFieldsProps {
  slots: string[];
  /** One of `slots`, or undefined for now. */
  value: string | undefined;
  onChange: (slot: string | undefined) => void;
}

export function DepartureFields({ slots, value, onChange }: DepartureFieldsProps): ReactElement {
  const { tw } = useTheme();
  const { t, formatDate, formatTime } = useLocale();
  const today = useToday();
  const isNarrow = useIsNarrowLayout();

  const selectedDate = value ? getCityDate(value) : NOW;
  const dateOptions = [...new Set(slots.map(getCityDate))].map((date) => ({
    value: date,
    label: date === today ? t('common.today') : formatDate(date, 'EEEE d'),
  }));
  const timeOptions = filterSlotsByDate(slots, selectedDate).map((slot) => ({
    value: slot,
    label: formatTime(slot),
  }));

  return (
    <View style={tw('gap-3', !isNarrow && 'flex-row')}>
      <View style={tw(!isNarrow && 'flex-1')}>
        <SelectField
          label={t('journeys.leave')}
          options={[{ value: NOW, label: t('common.now') }, ...dateOptions]}
          value={selectedDate}
          onChange={(date) =>
            onChange(date === NOW ? undefined : findSlotOnDate(slots, date, value))
          }
        />
      </View>
      {value !== undefined && (
        <View style={tw(!isNarrow && 'flex-1')}>
          <SelectField
            label={t('common.time')}
            options={timeOptions}
            value={value}
            onChange={onChange}
          />
        </View>
      )}
    </View>
  );
}
