import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import ActionButton from "../../components/buttons/ActionButton";
import TextField from "../../components/forms/TextField";
import Doorway from "../../components/layout/Doorway";
import { originOf } from "../../services/api/serverAddress";
import { switchServer } from "../../services/api/switchServer";
import { t } from "../../translations/i18n";

/** `onDone` is given where there is a server to go back to. */
export default function ChooseServer({
  onDone,
}: {
  onDone?(): void;
}): ReactElement {
  const form = useForm({ defaultValues: { address: "" } });
  const refuse = ({ message }: { message: string }): void =>
    form.setError("address", { message });
  const choose = form.handleSubmit(({ address }) => {
    const origin = originOf(address);
    return origin
      ? switchServer(origin).then(onDone, refuse)
      : refuse({
          message: t("Enter an https address, such as chairtime.school.edu."),
        });
  });
  return (
    <Doorway
      title={t("Your school")}
      text={t("Enter the address at which you open Chairtime in a browser.")}
    >
      <TextField
        control={form.control}
        name="address"
        label={t("Address")}
        placeholder="chairtime.school.edu"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void choose()}
      />
      <ActionButton
        label={t("Continue")}
        busy={form.formState.isSubmitting}
        onPress={() => void choose()}
      />
      {onDone && (
        <ActionButton kind="link" label={t("Go back")} onPress={onDone} />
      )}
    </Doorway>
  );
}
