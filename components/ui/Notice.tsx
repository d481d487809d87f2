import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import type { IconName } from '@/types/icons';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  button?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function Notice({ message, tone = 'info', icon, button }: NoticeProps): ReactElement {
  const { tw } = useTheme();
  const { foreground, background } = TONES[tone];
  const defaultIcon = tone === 'success' ? 'check-circle-outline' : 'info-outline';
  useAnnouncement(message);

  return (
    <View
      style={tw(
        'flex-row flex-wrap items-center justify-end gap-x-3 rounded-card px-3.5',
        `bg-${background}`,
      )}
    >
      <Icon name={icon ?? defaultIcon} color={foreground} />
      <Typography role="alert" color={foreground} className="min-w-40 flex-1 py-2.5">
        {message}
      </Typography>
      {button && <Button variant="link" {...button} />}
    </View>
  );
}
