import type { ReactElement } from "react";
import { Image, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { t } from "../../translations/i18n";
import IconAction from "../buttons/IconAction";

const MOST_ZOOM = 8;
const ZOOM_STEP = 1.6;

/** Pinch, drag or double-tap; the buttons do the same for a glove, a mouse or a keyboard. */
export default function ZoomableImage({
  uri,
  label,
}: {
  uri: string;
  label: string;
}): ReactElement {
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });
  const frame = useSharedValue({ width: 0, height: 0 });

  function adjust(factor: number, byX: number, byY: number): void {
    "worklet";
    const [before, { width, height }] = [view.get(), frame.get()];
    const scale = clamp(before.scale * factor, 1, MOST_ZOOM);
    const [roomX, roomY, grown] = [
      (width * (scale - 1)) / 2,
      (height * (scale - 1)) / 2,
      scale / before.scale,
    ];
    view.set({
      scale,
      x: clamp(before.x * grown + byX, -roomX, roomX),
      y: clamp(before.y * grown + byY, -roomY, roomY),
    });
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => adjust(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      adjust(1, changeX, changeY),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => adjust(view.get().scale > 1 ? 0 : 3, 0, 0)),
  );
  const moved = useAnimatedStyle(() => ({
    transform: [
      { translateX: view.get().x },
      { translateY: view.get().y },
      { scale: view.get().scale },
    ],
  }));

  return (
    <>
      <GestureDetector gesture={gestures}>
        <View
          collapsable={false}
          style={{ flex: 1, overflow: "hidden", backgroundColor: "black" }}
          onLayout={({ nativeEvent: { layout } }) =>
            frame.set({ width: layout.width, height: layout.height })
          }
        >
          <Animated.View testID="zoomed" style={[{ flex: 1 }, moved]}>
            <Image
              source={{ uri }}
              alt={label}
              accessibilityLabel={label}
              resizeMode="contain"
              style={{ flex: 1 }}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="flex-row justify-center gap-6 py-1">
        <IconAction
          icon="magnifyMinusOutline"
          label={t("Zoom out")}
          onPress={() => adjust(1 / ZOOM_STEP, 0, 0)}
        />
        <IconAction
          icon="magnifyPlusOutline"
          label={t("Zoom in")}
          onPress={() => adjust(ZOOM_STEP, 0, 0)}
        />
      </View>
    </>
  );
}
