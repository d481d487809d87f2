import { formatCompactNumber, summarizeSeries } from '@/services/chart-text';
import { LOCALES } from '@/services/locale';

const { t } = LOCALES.en;

it.each([
  [0, '0'],
  [2500, '2,500'],
  [15_000, '15K'],
  [999_999_999, '1B'],
  [2_451_000_000, '2.45B'],
])('formats %i compactly as %s', (value, expectedText) => {
  expect(formatCompactNumber(value, t)).toBe(expectedText);
});

it('names a gap in the summary, and not as the lowest value', () => {
  const points = [
    { title: 'May', value: 7 },
    { title: 'June', value: null },
    { title: 'July', value: 30 },
  ];

  expect(summarizeSeries({ points, formatValue: String }, t)).toBe(
    'Highest: 30 (July)\nLowest: 7 (May)\nNo reading: June',
  );
});
