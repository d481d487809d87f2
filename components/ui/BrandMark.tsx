import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO_PATH } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export function BrandMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-10 -10 52 52">
      <Rect x={-10} y={-10} width={52} height={52} rx={15} fill={colors.primary} />
      <Path d={LOGO_PATH} fill={colors.onPrimary} />
    </Svg>
  );
}
