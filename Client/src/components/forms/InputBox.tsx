import type { ReactElement, ReactNode, Ref } from "react";
import {
  TextInput as NativeInput,
  type TextInputProps,
  View,
} from "react-native";
import { TextInput } from "react-native-paper";
import { useColors } from "../../provider/theme";
import { noteActivity } from "../../services/lock/lock";

export interface InputBoxProps extends Omit<
  TextInputProps,
  "selectionColor" | "cursorColor"
> {
  ref?: Ref<NativeInput>;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

// In a browser, Tailwind's own pale grey wins over `placeholderTextColor`.
const PLACEHOLDER =
  "web:placeholder:text-mutedOnCard web:placeholder-shown:text-mutedOnCard";

/** A filled field whose border turns red with focus. */
export default function InputBox({
  invalid,
  before,
  after,
  ...input
}: InputBoxProps): ReactElement {
  const { accent, card, mutedOnCard } = useColors();
  return (
    <TextInput
      dense
      mode="outlined"
      error={invalid}
      aria-invalid={invalid}
      outlineColor={card}
      activeOutlineColor={accent}
      placeholderTextColor={mutedOnCard}
      maxFontSizeMultiplier={0}
      onChange={noteActivity}
      style={{ backgroundColor: card, opacity: input.readOnly ? 0.7 : 1 }}
      outlineStyle={{ borderRadius: 10 }}
      // Paper's fixed height would cut large text.
      contentStyle={{
        flex: 1,
        height: "auto",
        minHeight: input.multiline ? 92 : 48,
        minWidth: 0,
        paddingHorizontal: 12,
        paddingTop: 12,
        paddingBottom: 12,
      }}
      // Paper's own `left` and `right` are too small for a glove.
      render={(field) => (
        <View className="flex-row items-center">
          {before}
          <NativeInput {...field} className={PLACEHOLDER} />
          {after}
        </View>
      )}
      {...input}
    />
  );
}
