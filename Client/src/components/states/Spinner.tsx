import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import Icon from "../icons/Icon";

/** Most waits are shorter, and then nothing flickers. */
const PATIENCE_MS = 200;

/** For the eye only: what holds it tells a screen reader of the wait. */
export default function Spinner({
  size,
  color,
}: {
  size: number;
  color: string;
}): ReactElement {
  const still = useReducedMotion();
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {shown &&
        (still ? (
          <Icon name="clockOutline" size={size} color={color} />
        ) : (
          <ActivityIndicator size={size} color={color} />
        ))}
    </View>
  );
}
