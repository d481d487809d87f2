import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import type { IconName } from '@/types/icons';
import { Button, type ButtonProps } from './Button';
import { IconBubble } from './IconBubble';
import { Typography } from './Typography';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  button?: ButtonProps;
}

/** Stands in for content that is empty or cannot be shown, and offers the next action. */
export function StateMessage({
  icon,
  title,
  message,
  tone,
  button,
}: StateMessageProps): ReactElement {
  const { tw } = useTheme();
  useAnnouncement(title);
  return (
    <View style={tw('grow items-center justify-center gap-3 px-6 py-8')}>
      <IconBubble isLarge name={icon} tone={tone} />
      <Typography variant="section" className="text-center">
        {title}
      </Typography>
      {message ? (
        <Typography color="textMuted" className="text-center">
          {message}
        </Typography>
      ) : null}
      {button && <Button {...button} />}
    </View>
  );
}
