import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { useSpoken } from "../../services/useSpoken";
import Placeholder from "./Placeholder";

/** A placeholder for something that went wrong, of which a screen reader is told at once. */
export default function Failure(
  props: ComponentProps<typeof Placeholder>,
): ReactElement {
  useSpoken(props.title);
  return (
    <View role="alert" className="grow">
      <Placeholder {...props} />
    </View>
  );
}
