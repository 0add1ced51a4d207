import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Pinch or double-tap zooms. A drag pans a zoomed photo, and otherwise calls `onSwipe` with 1 or -1. */
export default function ZoomablePhoto({ uri, accessibilityLabel, onSwipe }) {
  const scale = useSharedValue(1);
  const size = useSharedValue({ width: 0, height: 0 });
  // Before scaling, so zooming keeps the centre of the view in place.
  const offset = useSharedValue({ x: 0, y: 0 });

  function limitOffset({ x, y }) {
    "worklet";
    const fraction = (1 - 1 / scale.get()) / 2;
    const maxX = size.get().width * fraction;
    const maxY = size.get().height * fraction;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = offset.get();
      offset.set(
        limitOffset({
          x: x + changeX / scale.get(),
          y: y + changeY / scale.get(),
        }),
      );
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (
        isCompleted &&
        scale.get() === 1 &&
        Math.abs(translationX) > MIN_SWIPE_DISTANCE
      ) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = limitOffset(offset.get());
    return {
      transform: [{ scale: scale.get() }, { translateX: x }, { translateY: y }],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}
        style={styles.fill}
      >
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={accessibilityLabel}
            source={{ uri }}
            cachePolicy="memory"
            contentFit="contain"
            allowDownscaling={false}
            draggable={false}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
