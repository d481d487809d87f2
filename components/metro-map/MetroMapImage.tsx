import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import metroMapAsset from '@/assets/images/metro-map.webp';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { METRO_MAP_SIZE } from '@/constants/metro-lines';
import { usePanAndZoom } from '@/hooks/metro-map/use-pan-and-zoom';
import { useLocale } from '@/hooks/use-locale';
import { useScreenInsets } from '@/hooks/use-screen-insets';
import { useTheme } from '@/hooks/use-theme';

const ZOOM_STEP = 1.5;

export function MetroMapImage(): ReactElement {
  const { tw } = useTheme();
  const { t } = useLocale();
  const { contentBottom } = useScreenInsets();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const imageSize = {
    width: viewport.width,
    height: (viewport.width * METRO_MAP_SIZE.height) / METRO_MAP_SIZE.width,
  };
  const { gesture, contentStyle, zoomAtCenter } = usePanAndZoom(viewport, imageSize);

  return (
    <View style={[tw('flex-1'), { paddingBottom: contentBottom }]}>
      <Card className="flex-1">
        <GestureDetector gesture={gesture}>
          <View style={tw('flex-1')} onLayout={(event) => setViewport(event.nativeEvent.layout)}>
            <Animated.View
              style={[tw('absolute'), imageSize, { transformOrigin: 'top left' }, contentStyle]}
            >
              <Image
                accessible
                accessibilityLabel={t('metroMap.imageDescription')}
                source={metroMapAsset}
                // A bitmap that is downscaled to the view would blur when zoomed.
                allowDownscaling={false}
                style={imageSize}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </Card>
      <View style={tw('flex-row items-center pt-1')}>
        <Typography variant="caption" color="textMuted" className="flex-1">
          {t('metroMap.gestureHint')}
        </Typography>
        <IconButton
          icon="zoom-in"
          label={t('metroMap.zoomIn')}
          onPress={() => zoomAtCenter(ZOOM_STEP)}
        />
        <IconButton
          icon="zoom-out"
          label={t('metroMap.zoomOut')}
          onPress={() => zoomAtCenter(1 / ZOOM_STEP)}
        />
      </View>
    </View>
  );
}
