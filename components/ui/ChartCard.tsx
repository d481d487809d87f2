import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { summarizeSeries, type ChartSeries } from '@/services/chart-text';
import { getPercentChange, type ChartPoint } from '@/utils/chart';
import { Badge } from './Badge';
import { BarChart } from './BarChart';
import { Card } from './Card';
import { Typography } from './Typography';

type ChangeTones = Record<'increase' | 'decrease', Tone>;

interface ChangeBadgeProps {
  previousPoint: ChartPoint;
  value: number | null;
  tones?: ChangeTones;
}

function ChangeBadge({ previousPoint, value, tones }: ChangeBadgeProps): ReactElement | null {
  const { t } = useLocale();
  const percent = getPercentChange(previousPoint.value, value);
  const period = previousPoint.shortTitle;
  if (percent === null) {
    return null;
  }
  if (percent === 0) {
    return <Badge tone="neutral" label={t('charts.unchanged', { period })} />;
  }
  const change = percent > 0 ? 'increase' : 'decrease';
  const label = t(`charts.${change}`, { percent: Math.abs(percent), period });
  return <Badge tone={tones?.[change] ?? 'neutral'} label={label} />;
}

interface ChartCardProps extends ChartSeries {
  changeTones?: ChangeTones;
}

/** A bar chart with the value and change of its selected point, at first the last, and a summary. */
export function ChartCard({
  points,
  formatValue,
  changeTones,
}: ChartCardProps): ReactElement | null {
  const { tw } = useTheme();
  const { t } = useLocale();
  const [pressedIndex, setPressedIndex] = useState(Infinity);
  const selectedIndex = Math.min(pressedIndex, points.length - 1);
  const point = points[selectedIndex];
  const previousPoint = points[selectedIndex - 1];
  if (!point) {
    return null;
  }

  return (
    <Card className="gap-3 p-4">
      <View accessible>
        <Typography variant="caption" color="textMuted">
          {point.title}
        </Typography>
        <View style={tw('flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1')}>
          <Typography variant="amount">
            {point.value === null ? t('charts.noReading') : formatValue(point.value)}
          </Typography>
          {previousPoint && (
            <View style={tw('shrink')}>
              <ChangeBadge previousPoint={previousPoint} value={point.value} tones={changeTones} />
            </View>
          )}
        </View>
      </View>
      <BarChart points={points} selectedIndex={selectedIndex} onSelect={setPressedIndex} />
      <Typography variant="caption" color="textMuted">
        {summarizeSeries({ points, formatValue }, t)}
      </Typography>
    </Card>
  );
}
