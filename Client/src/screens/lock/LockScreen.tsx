import { type ReactElement, useState } from "react";
import { View } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import Doorway from "../../components/layout/Doorway";
import PinPad from "../../components/lock/PinPad";
import Words from "../../components/text/Words";
import { useRead } from "../../services/api/reads";
import { isSynced } from "../../services/drafts/draft";
import { useDrafts } from "../../services/drafts/useDrafts";
import { useLock } from "../../services/lock/lock";
import { unlockWithPin } from "../../services/lock/unlock";
import { signOut } from "../../services/signOut";
import { useBackButton } from "../../services/useBackButton";
import { t } from "../../translations/i18n";
import PasswordUnlock from "./PasswordUnlock";

/** Enough to tell whose sign-in this is, and no more. */
function initialsOf(fullName: string): string {
  const names = fullName.replace(/^Dr\.? /, "").split(/\s+/);
  return names.map(([first]) => `${first}.`).join(" ");
}

export default function LockScreen(): ReactElement {
  const hasPin = useLock(({ record }) => Boolean(record?.pin));
  const [byPin, setByPin] = useState(hasPin);
  const [failure, setFailure] = useState<string>();
  const unsent = useDrafts().some((draft) => !isSynced(draft));
  const user = useRead("getMe", {}).data;
  // It would otherwise close the screens behind the lock.
  useBackButton(() => undefined);

  return (
    <Doorway
      icon={byPin ? null : "lockOutline"}
      title={t("Locked")}
      text={
        user &&
        t("Signed in as {{initials}}", { initials: initialsOf(user.fullName) })
      }
    >
      {byPin ? (
        <PinPad
          prompt={t("Enter your PIN.")}
          failure={failure}
          onEntered={(pin) =>
            void unlockWithPin(pin).catch((error: Error) =>
              setFailure(error.message),
            )
          }
        />
      ) : (
        <PasswordUnlock />
      )}
      <View>
        {hasPin && (
          <ActionButton
            kind="link"
            label={byPin ? t("Use my password") : t("Use my PIN")}
            onPress={() => {
              setFailure(undefined);
              setByPin(!byPin);
            }}
          />
        )}
        <ActionButton
          kind="link"
          label={t("Someone else? Sign out")}
          onPress={() => void signOut()}
        />
        {unsent && (
          <Words size="small" tone="muted" className="text-center">
            {t("Unsent drafts will wait on this device for their author.")}
          </Words>
        )}
      </View>
    </Doorway>
  );
}
