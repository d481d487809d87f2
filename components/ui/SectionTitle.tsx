import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { Typography } from './Typography';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionTitle({ title, trailing }: SectionTitleProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw('flex-row items-center gap-2')}>
      <View style={tw('h-4 w-1 rounded-full bg-primary')} />
      <Typography variant="section" role="heading" className="flex-1">
        {title}
      </Typography>
      {trailing}
    </View>
  );
}
