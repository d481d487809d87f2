import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { formatCompactNumber } from '@/services/chart-text';
import { getAxisStep, type ChartPoint } from '@/utils/chart';
import { Typography } from './Typography';

const PLOT_HEIGHT = 150;
const AXIS_SECTIONS = [2, 1, 0];
const SECTION_COUNT = AXIS_SECTIONS.length - 1;
const BAR_WIDTH_RATIO = 0.72;
const POINTS_PER_LABEL = 3;

interface BarChartProps {
  points: ChartPoint[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/**
 * The library draws the bars and rules, left to right only, so Arabic flips its output. The labels
 * are drawn here, in the app's font and direction. Screen readers get ChartCard's summary instead.
 */
export function BarChart({ points, selectedIndex, onSelect }: BarChartProps): ReactElement {
  const { tw, colors } = useTheme();
  const { t, direction } = useLocale();
  const [plotWidth, setPlotWidth] = useState(0);
  const columnWidth = plotWidth / points.length;
  const spacing = columnWidth * (1 - BAR_WIDTH_RATIO);
  const axisStep = getAxisStep(Math.max(...points.map(({ value }) => value ?? 0)), SECTION_COUNT);

  const bars = points.map(({ value }, index) => {
    const color = index === selectedIndex ? colors.primary : colors.inputBorder;
    return { value: value ?? 0, frontColor: value === null ? 'transparent' : color };
  });

  /** The press target of a bar is its whole column. */
  function renderColumn({ title, axisLabel }: ChartPoint, index: number): ReactElement {
    const hasLabel = (points.length - 1 - index) % POINTS_PER_LABEL === 0;
    return (
      <Pressable
        key={title}
        focusable={false}
        onPress={() => onSelect(index)}
        style={tw('flex-1 items-center justify-end')}
      >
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
      <View
        testID="chart-plot"
        style={tw('flex-1 pb-7 pt-2.25')}
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
      >
        <View
          style={[
            { height: PLOT_HEIGHT, direction: 'ltr', pointerEvents: 'none' },
            direction === 'rtl' && { transform: [{ scaleX: -1 }] },
          ]}
        >
          {plotWidth > 0 && (
            <GiftedBarChart
              data={bars}
              width={plotWidth}
              height={PLOT_HEIGHT}
              maxValue={axisStep * SECTION_COUNT}
              noOfSections={SECTION_COUNT}
              barWidth={columnWidth - spacing}
              barBorderRadius={4}
              // A value of 0 keeps a visible bar, unlike a gap.
              minHeight={2}
              spacing={spacing}
              // The library applies initialSpacing twice, and each bar is centred in its column.
              initialSpacing={spacing / 4}
              endSpacing={0}
              hideYAxisText
              yAxisLabelWidth={0}
              yAxisThickness={0}
              yAxisExtraHeight={0}
              xAxisColor={colors.border}
              rulesType="solid"
              rulesColor={colors.border}
              disableScroll
              disablePress
              animationDuration={0}
            />
          )}
        </View>
        <View style={tw('absolute inset-0 flex-row')}>{points.map(renderColumn)}</View>
      </View>
    </View>
  );
}
