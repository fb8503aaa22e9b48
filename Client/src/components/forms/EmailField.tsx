import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { t } from "../../translations/i18n";
import TextField, { type TextFieldProps } from "./TextField";

export default function EmailField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, "label"> & { label?: string },
): ReactElement {
  return (
    <TextField
      label={t("E-mail")}
      inputMode="email"
      autoComplete="off"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
