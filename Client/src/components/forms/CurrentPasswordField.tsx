import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { t } from "../../translations/i18n";
import TextField, { type TextFieldProps } from "./TextField";

export default function CurrentPasswordField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, "label">,
): ReactElement {
  return (
    <TextField
      label={t("Current password")}
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      {...props}
    />
  );
}
