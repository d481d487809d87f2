import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/hooks/use-locale';

const MAX_PHONE_WIDTH = 480;

/** Limits the preview to a phone's width, and sets the `dir` prop that react-native-web reads. */
export function BrowserFrame({ children }: PropsWithChildren): ReactElement {
  const { direction, language } = useLocale();
  const browserProps = { dir: direction, lang: language };
  return (
    <View
      {...browserProps}
      style={{ flex: 1, maxWidth: MAX_PHONE_WIDTH, marginHorizontal: 'auto' }}
    >
      {children}
    </View>
  );
}
