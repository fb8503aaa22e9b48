import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import ActionButton from "../../components/buttons/ActionButton";
import TextField from "../../components/forms/TextField";
import { unlockWithPassword } from "../../services/lock/unlock";
import { t } from "../../translations/i18n";

export default function PasswordUnlock(): ReactElement {
  const form = useForm({ defaultValues: { password: "" } });
  const { isSubmitting } = form.formState;
  const refuse = (message: string): void =>
    form.setError("password", { message }, { shouldFocus: true });
  const unlock = form.handleSubmit(({ password }) =>
    password
      ? unlockWithPassword(password).catch((error: Error) => {
          form.setValue("password", "");
          refuse(error.message);
        })
      : refuse(t("Enter your password.")),
  );
  const submit = (): void => void (isSubmitting || unlock());
  return (
    <>
      <TextField
        control={form.control}
        name="password"
        label={t("Password")}
        secureTextEntry
        autoComplete="off"
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <ActionButton label={t("Unlock")} busy={isSubmitting} onPress={submit} />
    </>
  );
}
