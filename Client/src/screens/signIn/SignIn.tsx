import { type ReactElement, useState } from "react";
import { View } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import OwnDeviceField from "../../components/forms/OwnDeviceField";
import SubmitBar from "../../components/forms/SubmitBar";
import TextField from "../../components/forms/TextField";
import { useApiForm } from "../../components/forms/useApiForm";
import Doorway from "../../components/layout/Doorway";
import Callout from "../../components/states/Callout";
import Words from "../../components/text/Words";
import {
  builtInServer,
  hostOf,
  serverAddress,
} from "../../services/api/serverAddress";
import { keepWantedScreen } from "../../services/links/wantedScreen";
import { useLock } from "../../services/lock/lock";
import { useSignIn } from "../../services/signIn";
import { OWN_DEVICE_BY_DEFAULT } from "../../services/storage/tokenVault";
import { useBackButton } from "../../services/useBackButton";
import { t } from "../../translations/i18n";
import ChooseServer from "./ChooseServer";
import { enter } from "./enter";
import TypeCode from "./TypeCode";

export default function SignIn(): ReactElement {
  const expired = useSignIn((state) => state.expired);
  const lockedOut = useLock((state) => state.lockedOut);
  const [step, setStep] = useState<
    "password" | "askForLink" | "code" | "server"
  >("password");
  const byPassword = step === "password";
  const form = useApiForm({
    endpoint: byPassword ? "login" : "sendMagicLink",
    defaults: { email: "", password: "", ownDevice: OWN_DEVICE_BY_DEFAULT },
    toCall: ({ email, password, ownDevice }) => ({
      body: byPassword ? { email, password, ownDevice } : { email },
    }),
    async onSaved(signIn): Promise<void> {
      if (signIn) return void (await enter(signIn, form.getValues()));
      await keepWantedScreen();
      setStep("code");
    },
  });
  const goTo = (next: typeof step): void => {
    form.clearFailures();
    setStep(next);
  };
  useBackButton(byPassword ? undefined : () => goTo("password"));

  if (step === "server")
    return <ChooseServer onDone={() => goTo("password")} />;
  if (step === "code")
    return <TypeCode {...form.getValues()} onBack={() => goTo("askForLink")} />;
  return (
    <Doorway
      title={t("Chairtime")}
      text={
        byPassword
          ? t("Sign in with your school e-mail address.")
          : t(
              "We will e-mail you a link and a code. You can then set a new password.",
            )
      }
    >
      {expired && (
        <Callout
          text={t(
            "You were signed out. Either the sign-in ran out, the password changed, or your school closed the account. If you cannot sign in, ask your administrator.",
          )}
        />
      )}
      {lockedOut && (
        <Callout
          text={t("Five wrong tries ended the sign-in. Please sign in again.")}
        />
      )}
      <TextField
        control={form.control}
        name="email"
        label={t("E-mail")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() =>
          byPassword ? form.setFocus("password") : form.submit()
        }
      />
      {byPassword && (
        <TextField
          control={form.control}
          name="password"
          label={t("Password")}
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
      )}
      <OwnDeviceField control={form.control} />
      <SubmitBar
        form={form}
        label={byPassword ? t("Sign in") : t("Send the e-mail")}
      />
      <View>
        <ActionButton
          kind="link"
          label={
            byPassword ? t("E-mail me a sign-in link") : t("Use my password")
          }
          onPress={() => goTo(byPassword ? "askForLink" : "password")}
        />
        {byPassword && (
          <ActionButton
            kind="link"
            label={t("Forgot your password?")}
            onPress={() => goTo("askForLink")}
          />
        )}
        {builtInServer() === null && (
          <>
            <Words size="small" tone="muted" className="pt-4 text-center">
              {hostOf(serverAddress() ?? "")}
            </Words>
            <ActionButton
              kind="link"
              label={t("Use another server")}
              onPress={() => goTo("server")}
            />
          </>
        )}
      </View>
    </Doorway>
  );
}
