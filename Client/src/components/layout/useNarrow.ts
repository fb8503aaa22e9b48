import { useWindowDimensions } from "react-native";

const NARROW_BELOW = 360;

/** On the smallest phones, text cannot share its whole height with a chip or a column beside it. */
export function useNarrow(): boolean {
  return useWindowDimensions().width < NARROW_BELOW;
}
