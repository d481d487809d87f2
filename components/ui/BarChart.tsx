import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { formatCompactNumber } from '@/services/chart-text';
import { getAxisStep, type ChartPoint } from '@/utils/chart';
import { Typography } from './Typography';

const PLOT_HEIGHT = 150;
const AXIS_SECTIONS = [2, 1, 0];
const SECTION_COUNT = AXIS_SECTIONS.length - 1;
/** A value of 0 keeps a visible bar, unlike a gap. */
const MIN_BAR_HEIGHT = 2;
const POINTS_PER_LABEL = 3;

interface BarChartProps {
  points: ChartPoint[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Hidden from screen readers, which get ChartCard's summary instead. */
export function BarChart({ points, selectedIndex, onSelect }: BarChartProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useLocale();
  const axisStep = getAxisStep(Math.max(...points.map(({ value }) => value ?? 0)), SECTION_COUNT);

  function renderBar(value: number, isSelected: boolean): ReactElement {
    const height = Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * value) / (axisStep * SECTION_COUNT));
    return (
      <View style={[tw('rounded', isSelected ? 'bg-primary' : 'bg-inputBorder'), { height }]} />
    );
  }

  /** The press target of a bar is its whole column. */
  function renderColumn({ title, axisLabel, value }: ChartPoint, index: number): ReactElement {
    const hasLabel = (points.length - 1 - index) % POINTS_PER_LABEL === 0;
    return (
      <Pressable
        key={title}
        focusable={false}
        onPress={() => onSelect(index)}
        style={tw('flex-1 items-center gap-2.5')}
      >
        <View style={[tw('w-3/4 justify-end'), { height: PLOT_HEIGHT }]}>
          {value !== null && renderBar(value, index === selectedIndex)}
        </View>
        {hasLabel && (
          <Typography variant="tab" weight="regular" color="textMuted" className="w-16 text-center">
            {axisLabel}
          </Typography>
        )}
      </Pressable>
    );
  }

  return (
    <View aria-hidden style={tw('flex-row gap-1.5')}>
      <View style={tw('items-end justify-between pb-4.75')}>
        {AXIS_SECTIONS.map((section) => (
          <Typography key={section} variant="tab" weight="regular" color="textMuted">
            {formatCompactNumber(section * axisStep, t)}
          </Typography>
        ))}
      </View>
      <View testID="chart-plot" style={tw('mt-2.25 flex-1 flex-row')}>
        <View style={[tw('absolute w-full justify-between'), { height: PLOT_HEIGHT }]}>
          {AXIS_SECTIONS.map((section) => (
            <View key={section} style={tw('h-px bg-border')} />
          ))}
        </View>
        {points.map(renderColumn)}
      </View>
    </View>
  );
}
