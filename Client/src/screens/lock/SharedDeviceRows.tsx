import { type ReactElement, useState } from "react";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import { lockNow, useLock, useSharedDevice } from "../../services/lock/lock";
import { t } from "../../translations/i18n";
import PinSheet from "./PinSheet";

export default function SharedDeviceRows(): ReactElement | null {
  const hasPin = useLock(({ record }) => Boolean(record?.pin));
  const [choosing, setChoosing] = useState(false);
  if (!useSharedDevice()) return null;
  return (
    <>
      <RowGroup title={t("This shared device")}>
        <Row icon="lockOutline" title={t("Lock now")} onPress={lockNow} />
        <Row
          icon="dialpad"
          title={hasPin ? t("Change the PIN") : t("Choose a PIN")}
          onPress={() => setChoosing(true)}
        />
      </RowGroup>
      {choosing && <PinSheet onClose={() => setChoosing(false)} />}
    </>
  );
}
