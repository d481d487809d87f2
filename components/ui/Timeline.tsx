import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/constants/theme';
import { useTextStyle } from '@/hooks/use-text-style';
import { useTheme } from '@/hooks/use-theme';
import { Card } from './Card';
import { Typography } from './Typography';

interface TimelineEntry {
  title: string;
  detail: string;
}

interface TimelineProps {
  /** Newest first. The first entry is the current state. */
  entries: TimelineEntry[];
  /** Colours the current state. */
  tone?: Tone;
}

export function Timeline({ entries, tone = 'primary' }: TimelineProps): ReactElement {
  const { tw } = useTheme();
  const { lineHeight } = useTextStyle('body');
  const { foreground, background } = TONES[tone];

  function renderEntry({ title, detail }: TimelineEntry, index: number): ReactElement {
    const isCurrent = index === 0;
    const isLast = index === entries.length - 1;
    return (
      <View key={index} style={tw('flex-row gap-3')}>
        <View style={tw('items-center')}>
          <View
            style={[
              tw('items-center justify-center rounded-full', isCurrent && `bg-${background}`),
              { width: lineHeight, height: lineHeight },
            ]}
          >
            <View
              style={tw(
                'rounded-full',
                isCurrent ? `h-3 w-3 bg-${foreground}` : 'h-2.5 w-2.5 bg-inputBorder',
              )}
            />
          </View>
          {!isLast && <View style={tw('w-0.5 flex-1 rounded-full bg-border')} />}
        </View>
        <View accessible style={tw('flex-1', !isLast && 'pb-4')}>
          <Typography weight={isCurrent ? 'semibold' : 'regular'}>{title}</Typography>
          <Typography variant="caption" color="textMuted">
            {detail}
          </Typography>
        </View>
      </View>
    );
  }

  return <Card className="p-3.5">{entries.map(renderEntry)}</Card>;
}
