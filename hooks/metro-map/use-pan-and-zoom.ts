import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

const MAX_SCALE = 3;

interface Size {
  width: number;
  height: number;
}

interface PanAndZoom {
  gesture: ComposedGesture;
  /** For content whose `transformOrigin` is its top left corner. */
  contentStyle: AnimatedStyle<ViewStyle>;
  zoomAtCenter: (factor: number) => void;
}

/** Content that is longer than the viewport can move to its edges; shorter content is centred. */
function getOffsetRange(viewportLength: number, contentLength: number): [number, number] {
  'worklet';
  const freeLength = viewportLength - contentLength;
  return freeLength < 0 ? [freeLength, 0] : [freeLength / 2, freeLength / 2];
}

export function usePanAndZoom(viewport: Size, content: Size): PanAndZoom {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const minScale = content.height > viewport.height ? viewport.height / content.height : 1;

  const moveContent = (x: number, y: number): void => {
    'worklet';
    const [minX, maxX] = getOffsetRange(viewport.width, content.width * scale.get());
    const [minY, maxY] = getOffsetRange(viewport.height, content.height * scale.get());
    offsetX.set(clamp(x, minX, maxX));
    offsetY.set(clamp(y, minY, maxY));
  };

  /** The content under the focal point does not move. */
  const zoomContent = (factor: number, focalX: number, focalY: number): void => {
    'worklet';
    const newScale = clamp(scale.get() * factor, minScale, MAX_SCALE);
    const ratio = newScale / scale.get();
    scale.set(newScale);
    moveContent(
      focalX - (focalX - offsetX.get()) * ratio,
      focalY - (focalY - offsetY.get()) * ratio,
    );
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    zoomContent(scaleChange, focalX, focalY);
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      moveContent(offsetX.get() + changeX, offsetY.get() + changeY);
    })
    .onEnd(({ velocityY }) => {
      'worklet';
      const range = getOffsetRange(viewport.height, content.height * scale.get());
      offsetY.set(withDecay({ velocity: velocityY, clamp: range }));
    });

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return {
    gesture: Gesture.Simultaneous(pinch, pan),
    contentStyle,
    zoomAtCenter: (factor) =>
      scheduleOnUI(zoomContent, factor, viewport.width / 2, viewport.height / 2),
  };
}
