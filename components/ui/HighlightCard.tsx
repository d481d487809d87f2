import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useTheme } from '@/hooks/use-theme';
import type { IconName } from '@/types/icons';
import { Card } from './Card';
import { IconBubble } from './IconBubble';
import { Typography } from './Typography';

interface HighlightCardProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  value: string;
  detail?: string;
}

/** The one figure that a screen is about. */
export function HighlightCard({
  icon,
  tone,
  label,
  value,
  detail,
}: HighlightCardProps): ReactElement {
  const { tw } = useTheme();
  const isNarrow = useIsNarrowLayout();
  return (
    <Card className="flex-row items-center gap-3 rounded-header p-4">
      <View accessible style={tw('flex-1')}>
        <Typography variant="caption" color="textMuted">
          {label}
        </Typography>
        <Typography variant="title">{value}</Typography>
        {detail ? <Typography color="textMuted">{detail}</Typography> : null}
      </View>
      {!isNarrow && <IconBubble isLarge name={icon} tone={tone} />}
    </Card>
  );
}
