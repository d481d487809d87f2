import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { Badge } from './Badge';
import { ListRow, type ListRowProps } from './ListRow';
import { RowGroup } from './RowGroup';

interface RecordCardProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  statusLabel: string;
  tone: Tone;
  /** A button or a notice. */
  footer?: ReactNode;
}

/** One record with its status. The children are its DetailRows. */
export function RecordCard({
  statusLabel,
  tone,
  footer,
  children,
  ...headerProps
}: PropsWithChildren<RecordCardProps>): ReactElement {
  const { tw } = useTheme();
  return (
    <RowGroup>
      <ListRow {...headerProps} tone={tone} trailing={<Badge label={statusLabel} tone={tone} />} />
      <View>
        {children}
        {footer ? <View style={tw('px-3.5 pb-3.5 pt-1')}>{footer}</View> : null}
      </View>
    </RowGroup>
  );
}
