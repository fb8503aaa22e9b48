import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { t } from "../../translations/i18n";
import TextField, { type TextFieldProps } from "./TextField";

export default function FullNameField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, "label">,
): ReactElement {
  return (
    <TextField
      label={t("Full name")}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
