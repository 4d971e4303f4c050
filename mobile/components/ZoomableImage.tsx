import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { commonStyles } from "../constants/styles";
import { palette } from "../constants/theme";

interface Props {
  uri: string;
  label: string;
  onError(): void;
}

const CLOSEST_ZOOM = 8;
const DOUBLE_TAP_ZOOM = 3;

/** Pinch to zoom, or tap twice, which is easier in gloves. */
export function ZoomableImage({ uri, label, onError }: Props): ReactNode {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  function moveTo(toX: number, toY: number): void {
    "worklet";
    const overhang = (scale.get() - 1) / 2;
    const { width, height } = size.get();
    x.set(clamp(toX, -width * overhang, width * overhang));
    y.set(clamp(toY, -height * overhang, height * overhang));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    const growth = clamp(scale.get() * scaleChange, 1, CLOSEST_ZOOM) / scale.get();
    scale.set(scale.get() * growth);
    moveTo(x.get() * growth, y.get() * growth);
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) =>
    moveTo(x.get() + changeX, y.get() + changeY),
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_ZOOM));
      x.set(withTiming(0));
      y.set(withTiming(0));
    });
  const zoomed = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[commonStyles.fill, zoomed]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            style={styles.image}
            onError={onError}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // A picture is decoded at the size of its view. Twice the frame keeps it sharp when zoomed.
  image: { position: "absolute", inset: "-50%", transform: [{ scale: 0.5 }] },
  frame: { flex: 1, overflow: "hidden", backgroundColor: palette.ink },
});
