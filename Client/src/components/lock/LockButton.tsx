import type { ReactElement } from "react";
import { lockNow, useSharedDevice } from "../../services/lock/lock";
import { t } from "../../translations/i18n";
import IconAction from "../buttons/IconAction";

export default function LockButton(): ReactElement | null {
  return useSharedDevice() ? (
    <IconAction icon="lockOutline" label={t("Lock now")} onPress={lockNow} />
  ) : null;
}
