import { type ReactElement, useState } from "react";
import Sheet from "../../components/dialogs/Sheet";
import PinPad from "../../components/lock/PinPad";
import { announce, announceFailure } from "../../services/announcements";
import { useLocked } from "../../services/lock/lock";
import { choosePin, isEasyPin } from "../../services/lock/unlock";
import { t } from "../../translations/i18n";

export default function PinSheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const [{ first, failure }, setStep] = useState<{
    first?: string;
    failure?: string;
  }>({});
  function entered(pin: string): void {
    if (!first)
      return setStep(
        isEasyPin(pin)
          ? { failure: t("That is too easy to guess. Choose another.") }
          : { first: pin },
      );
    if (pin !== first)
      return setStep({ failure: t("The two did not match. Start again.") });
    onClose();
    choosePin(pin).then(() => announce(t("PIN set")), announceFailure);
  }
  return (
    <Sheet title={t("Choose a PIN")} onClose={onClose}>
      <PinPad
        prompt={
          first
            ? t("Enter it once more.")
            : t("It opens this device until you sign out.")
        }
        failure={failure}
        deaf={useLocked()}
        onEntered={entered}
      />
    </Sheet>
  );
}
