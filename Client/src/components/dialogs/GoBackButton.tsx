import { type ReactElement, useContext } from "react";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import { CloseSheetContext } from "./Sheet";

/** For a dialog's footer. */
export default function GoBackButton(): ReactElement {
  return (
    <ActionButton
      grow
      kind="outline"
      label={t("Go back")}
      onPress={useContext(CloseSheetContext)}
    />
  );
}
