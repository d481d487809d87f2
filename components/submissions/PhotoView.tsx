import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';

export function PhotoView({ photoBase64 }: { photoBase64: string }): ReactElement {
  const { tw } = useTheme();
  const { t } = useLocale();
  return (
    <Card className="bg-surfaceSunken">
      <Image
        accessible
        accessibilityLabel={t('photos.attached')}
        source={{ uri: `data:image/jpeg;base64,${photoBase64}` }}
        // The image cache would outlive sign-out.
        cachePolicy="none"
        contentFit="contain"
        style={tw('h-52')}
      />
    </Card>
  );
}
