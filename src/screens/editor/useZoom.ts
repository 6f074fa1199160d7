import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

export interface Size {
  width: number;
  height: number;
}

/** Pinch, pan and double tap for a picture fitted into `frame`. Its edges never come away from it. */
export function useZoom(frame: Size, picture: Size) {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const { width, height } = frame;
  const fit = Math.min(width / picture.width, height / picture.height) || 0;
  const [fittedWidth, fittedHeight] = [picture.width * fit, picture.height * fit];

  const place = (toScale: number, toX: number, toY: number, glides: boolean) => {
    'worklet';
    const reach = (value: number) => (glides ? withTiming(value, { duration: 200 }) : value);
    const spareX = Math.max(0, (fittedWidth * toScale - width) / 2);
    const spareY = Math.max(0, (fittedHeight * toScale - height) / 2);
    scale.set(reach(toScale));
    x.set(reach(clamp(toX, -spareX, spareX)));
    y.set(reach(clamp(toY, -spareY, spareY)));
  };

  /** The point of the frame that is given stays where it is. */
  const zoomAt = (factor: number, atX: number, atY: number, glides: boolean) => {
    'worklet';
    const toScale = clamp(scale.get() * factor, 1, MAX_SCALE);
    const grown = toScale / scale.get();
    const [fromX, fromY] = [atX - width / 2, atY - height / 2];
    place(toScale, fromX + (x.get() - fromX) * grown, fromY + (y.get() - fromY) * grown, glides);
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      zoomAt(scaleChange, focalX, focalY, false);
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        place(scale.get(), x.get() + changeX, y.get() + changeY, false);
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onStart((tap) => {
        zoomAt(scale.get() > 1 ? 0 : DOUBLE_TAP_SCALE, tap.x, tap.y, true);
      }),
  );
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));
  return {
    gesture,
    style,
    zoomBy: (factor: number) => zoomAt(factor, width / 2, height / 2, true),
  };
}
