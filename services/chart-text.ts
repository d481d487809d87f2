import type { TFunction } from 'i18next';
import { joinDetails } from '@/utils/characters';
import type { ChartPoint } from '@/utils/chart';
import { formatNumber } from '@/utils/format-number';
import type { Locale } from './locale';

export interface ChartSeries {
  /** Oldest first. */
  points: ChartPoint[];
  formatValue: (value: number) => string;
}

const DATE_PATTERNS = {
  daily: { title: 'EEEE d MMMM', shortTitle: 'd MMM', axisLabel: 'd/M' },
  monthly: { title: 'MMMM yyyy', shortTitle: 'MMM', axisLabel: 'MMM' },
};

export type ChartInterval = keyof typeof DATE_PATTERNS;

const COMPACT_UNITS = [
  { name: 'billion', size: 1e9, minimum: 1e9 },
  { name: 'million', size: 1e6, minimum: 1e6 },
  { name: 'thousand', size: 1e3, minimum: 1e4 },
] as const;

/** Names the day or month of `date` for each place where a chart shows it. */
export function formatChartPeriod(
  date: string,
  interval: ChartInterval,
  { formatDate }: Locale,
): Omit<ChartPoint, 'value'> {
  const patterns = DATE_PATTERNS[interval];
  return {
    title: formatDate(date, patterns.title),
    shortTitle: formatDate(date, patterns.shortTitle),
    axisLabel: formatDate(date, patterns.axisLabel),
  };
}

/** Keeps three significant digits from 10,000 up, as in "2.45B". */
export function formatCompactNumber(value: number, t: TFunction): string {
  const roundedValue = Number(value.toPrecision(3));
  const unit = COMPACT_UNITS.find(({ minimum }) => roundedValue >= minimum);
  return unit
    ? t(`charts.compactUnits.${unit.name}`, { value: String(roundedValue / unit.size) })
    : formatNumber(value);
}

/** The text equivalent of a chart: its highest and lowest points, and its gaps. */
export function summarizeSeries({ points, formatValue }: ChartSeries, t: TFunction): string {
  const sortedPoints = points
    .flatMap(({ title, value }) => (value === null ? [] : { title, value }))
    .sort((first, second) => first.value - second.value);
  const lowest = sortedPoints[0];
  const highest = sortedPoints.at(-1);
  const gapTitles = points.filter((point) => point.value === null).map((point) => point.title);

  const lines = [
    highest && t('charts.highest', { value: formatValue(highest.value), period: highest.title }),
    lowest && t('charts.lowest', { value: formatValue(lowest.value), period: lowest.title }),
    gapTitles.length > 0 && t('charts.gaps', { periods: joinDetails(...gapTitles) }),
  ];
  return lines.filter(Boolean).join('\n');
}
