import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/hooks/use-theme';

interface AvatarCardProps {
  /** Without it the avatar shows an icon. */
  initial?: string;
  title: string;
  subtitle: string;
}

export function AvatarCard({
  initial,
  title,
  subtitle,
  children,
}: PropsWithChildren<AvatarCardProps>): ReactElement {
  const { tw } = useTheme();
  return (
    <Card className="rounded-header">
      <View style={tw('h-14 bg-primaryTint')} />
      <View style={tw('-mt-10 gap-1 px-4 pb-4')}>
        <View
          aria-hidden
          style={tw(
            'h-20 w-20 items-center justify-center self-center',
            'rounded-full border-4 border-surface bg-primary',
          )}
        >
          {initial ? (
            <Typography variant="amount" color="onPrimary" maxFontSizeMultiplier={1}>
              {initial}
            </Typography>
          ) : (
            <Icon name="person" size={40} color="onPrimary" />
          )}
        </View>
        <Typography variant="section" className="text-center">
          {title}
        </Typography>
        <Typography variant="caption" color="textMuted" className="text-center">
          {subtitle}
        </Typography>
        {children ? <View style={tw('pt-1.5')}>{children}</View> : null}
      </View>
    </Card>
  );
}
