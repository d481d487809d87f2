import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useTheme } from '@/hooks/use-theme';
import type { IconName } from '@/types/icons';
import { Icon } from './Icon';
import { IconBubble } from './IconBubble';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** Colours the icon and adds a status stripe. */
  tone?: Tone;
  /** Takes the icon's position. */
  leading?: ReactNode;
  /** An amount or a badge. It moves under the text when the layout is narrow. */
  trailing?: ReactNode;
  /** A button or switch, which stays outside the row's own press target. */
  control?: ReactNode;
  onPress?: () => void;
}

const CONTENT_CLASS_NAME = 'min-h-14 flex-1 flex-row items-center gap-3 px-3.5 py-2.5';

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  control,
  onPress,
}: ListRowProps): ReactElement {
  const { tw } = useTheme();
  const isNarrow = useIsNarrowLayout();

  const content = (
    <>
      {icon ? <IconBubble name={icon} tone={tone} /> : leading}
      <View style={tw('flex-1', isNarrow ? 'gap-1' : 'flex-row items-center gap-3')}>
        <View style={tw(!isNarrow && 'flex-1')}>
          <Typography weight="semibold">{title}</Typography>
          {subtitle ? (
            <Typography variant="caption" color="textMuted">
              {subtitle}
            </Typography>
          ) : null}
        </View>
        {trailing ? (
          <View style={tw(isNarrow ? 'items-start' : 'items-end')}>{trailing}</View>
        ) : null}
      </View>
      {onPress && !trailing && !control && <Icon name="chevron-right" color="textMuted" />}
    </>
  );

  return (
    <View style={tw('flex-row items-center')}>
      {tone && (
        <View
          style={tw(
            'absolute inset-y-2.5 start-0 w-0.75 rounded-full',
            `bg-${TONES[tone].foreground}`,
          )}
        />
      )}
      {onPress ? (
        <Touchable onPress={() => onPress()} className={CONTENT_CLASS_NAME}>
          {content}
        </Touchable>
      ) : (
        <View style={tw(CONTENT_CLASS_NAME)}>{content}</View>
      )}
      {control ? <View style={tw('pe-3')}>{control}</View> : null}
    </View>
  );
}
