import type { Rotation } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import ConfirmSheet from "../../components/dialogs/ConfirmSheet";
import { t } from "../../translations/i18n";

export default function EndRotation({
  rotation: { id, name },
  onEnded,
}: {
  rotation: Rotation;
  onEnded(): void;
}): ReactElement {
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <ActionButton
        grow
        kind="outline"
        label={t("End rotation")}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmSheet
          title={t("End {{name}}?", { name })}
          text={t(
            "Its coming duties are cancelled, and the students are told.",
          )}
          confirm={t("End rotation")}
          done={t("Rotation ended")}
          endpoint="endRotation"
          call={() => ({ id })}
          onDone={onEnded}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
