import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { t } from "../../translations/i18n";
import { useTypedText } from "../dialogs/typedText";
import FieldFrame, { type FieldProps } from "./FieldFrame";
import InputBox, { type InputBoxProps } from "./InputBox";

export interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values, string>, Omit<InputBoxProps, "value" | "ref"> {
  /** It is about a case, so it carries the privacy reminder. */
  clinical?: boolean;
  /** Rewrites the text in its usual form when the user leaves the field. */
  tidy?(typed: string): string;
  onTyped?(typed: string): void;
}

export default function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  clinical,
  tidy,
  onTyped,
  ...input
}: TextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error, isDirty },
  } = useController({ control, name });
  useTypedText(isDirty);
  const tidyUp = (): void => {
    const tidied = tidy?.(value) ?? value;
    if (tidied !== value) onChange(tidied);
  };
  return (
    <FieldFrame
      label={label}
      error={error?.message}
      hint={clinical ? t("Never write the patient's name here.") : hint}
    >
      <InputBox
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={(typed) => {
          onChange(typed);
          onTyped?.(typed);
        }}
        onBlur={tidyUp}
        invalid={Boolean(error)}
        {...input}
      />
    </FieldFrame>
  );
}
