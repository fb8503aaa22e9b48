import { type ReactElement, useState } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import ButtonRow from "../../components/layout/ButtonRow";
import Callout from "../../components/states/Callout";
import { useLock } from "../../services/lock/lock";
import { t } from "../../translations/i18n";
import PinSheet from "./PinSheet";

export default function PinOffer(): ReactElement | null {
  const offered = useLock(
    ({ record, pinDeclined }) => record !== null && !record.pin && !pinDeclined,
  );
  const [choosing, setChoosing] = useState(false);
  if (!offered) return null;
  return (
    <Callout
      text={t(
        "This shared device locks after 15 idle minutes. A PIN opens it faster than your password, and also offline.",
      )}
    >
      <ButtonRow>
        <ActionButton
          grow
          kind="outline"
          label={t("Choose a PIN")}
          onPress={() => setChoosing(true)}
        />
        <ActionButton
          kind="link"
          label={t("No PIN")}
          onPress={() => useLock.setState({ pinDeclined: true })}
        />
      </ButtonRow>
      {choosing && <PinSheet onClose={() => setChoosing(false)} />}
    </Callout>
  );
}
