import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorToken, FontWeight, TextVariant } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { useTextStyle } from '@/hooks/use-text-style';
import { useTheme } from '@/hooks/use-theme';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
  className?: string;
}

/** The app's only text component. It sets `writingDirection`, since iOS text ignores `direction`. */
export function Typography({
  variant = 'body',
  weight,
  color = 'text',
  className,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { tw, colors } = useTheme();
  const { direction } = useLocale();
  const textStyle = useTextStyle(variant, weight);
  return (
    <Text
      maxFontSizeMultiplier={variant === 'tab' ? 1 : 2}
      style={[
        textStyle,
        { color: colors[color], writingDirection: direction },
        tw(className),
        style,
      ]}
      {...textProps}
    />
  );
}
