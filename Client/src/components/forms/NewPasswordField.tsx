import { type ReactElement, useState } from "react";
import type { Control } from "react-hook-form";
import { t } from "../../translations/i18n";
import IconAction from "../buttons/IconAction";
import TextField from "./TextField";

export default function NewPasswordField<Values extends { password: string }>({
  control,
  onSubmit,
}: {
  control: Control<Values>;
  onSubmit(): void;
}): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      control={control as unknown as Control<{ password: string }>}
      name="password"
      label={t("New password")}
      hint={t("At least 10 characters.")}
      secureTextEntry={!shown}
      autoComplete="new-password"
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={onSubmit}
      after={
        <IconAction
          icon={shown ? "eyeOffOutline" : "eyeOutline"}
          label={shown ? t("Hide what I type") : t("Show what I type")}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
