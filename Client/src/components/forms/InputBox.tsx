import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { useColors } from "../../provider/theme";
import { noteActivity } from "../../services/lock/lock";

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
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
  onBlur,
  ...input
}: InputBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const { mutedOnCard } = useColors();
  return (
    <View
      className={`min-h-12 flex-row items-center rounded-medium border-2 bg-card ${focused || invalid ? "border-accent" : "border-card"} ${input.readOnly ? "opacity-70" : ""}`}
    >
      {before}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={mutedOnCard}
        textAlignVertical={input.multiline ? "top" : "center"}
        className={`min-w-0 flex-1 px-2.5 py-2.5 font-body text-[16px] text-ink web:outline-none ${PLACEHOLDER} ${input.multiline ? "min-h-[88px]" : ""}`}
        onChange={noteActivity}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {after}
    </View>
  );
}
