import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChartCard } from '@/components/ui/ChartCard';
import { ListRow } from '@/components/ui/ListRow';
import { RowList } from '@/components/ui/RowList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Typography } from '@/components/ui/Typography';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { formatChartPeriod, formatCompactNumber, type ChartInterval } from '@/services/chart-text';
import type { Schema } from '@/types/api';

type Measure = 'value' | 'count';

const INTERVALS: ChartInterval[] = ['daily', 'monthly'];
const MEASURES: Measure[] = ['value', 'count'];

interface LandTotalsListProps {
  totals: Schema<'LandTotals'>;
  onRefresh: () => Promise<unknown>;
}

export function LandTotalsList({ totals, onRefresh }: LandTotalsListProps): ReactElement {
  const { tw } = useTheme();
  const locale = useLocale();
  const { t } = locale;
  const [chartInterval, setChartInterval] = useState<ChartInterval>('daily');
  const [measure, setMeasure] = useState<Measure>('value');

  const formatters: Record<Measure, (value: number) => string> = {
    value: (dirhams) => t('landTransactions.value', { dirhams: formatCompactNumber(dirhams, t) }),
    count: (count) => t('landTransactions.transactions', { count }),
  };
  const periods = totals[chartInterval].map(({ startDate, valueFils, transactionCount }) => ({
    ...formatChartPeriod(startDate, chartInterval, locale),
    measures: { value: valueFils / 100, count: transactionCount },
  }));

  const header = (
    <>
      <View style={tw('flex-row flex-wrap justify-between gap-x-4')}>
        <SegmentedControl
          label={t('landTransactions.interval')}
          options={INTERVALS.map((value) => ({
            value,
            label: t(`landTransactions.intervals.${value}`),
          }))}
          value={chartInterval}
          onChange={setChartInterval}
        />
        <SegmentedControl
          label={t('landTransactions.measure')}
          options={MEASURES.map((value) => ({
            value,
            label: t(`landTransactions.measures.${value}`),
          }))}
          value={measure}
          onChange={setMeasure}
        />
      </View>
      <ChartCard
        key={chartInterval}
        points={periods.map((period) => ({ ...period, value: period.measures[measure] }))}
        formatValue={formatters[measure]}
      />
      <SectionTitle title={t(`landTransactions.listTitles.${chartInterval}`)} />
    </>
  );

  return (
    <RowList
      header={header}
      items={[...periods].reverse()}
      query={{ refetch: onRefresh }}
      getKey={(period) => period.title}
      renderRow={({ title, measures }) => (
        <ListRow
          icon="apartment"
          title={title}
          subtitle={formatters.count(measures.count)}
          trailing={<Typography weight="semibold">{formatters.value(measures.value)}</Typography>}
        />
      )}
    />
  );
}
