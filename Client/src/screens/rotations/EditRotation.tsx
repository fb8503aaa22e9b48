import type { ReactElement } from "react";
import LoadedPane from "../../components/layout/LoadedPane";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import RotationForm from "./RotationForm";

export default function EditRotation({
  params: { id },
}: ScreenProps<"EditRotation">): ReactElement {
  return (
    <LoadedPane
      title={t("Edit rotation")}
      reading={useRead("getRotation", { id })}
    >
      {(rotation) => <RotationForm rotation={rotation} />}
    </LoadedPane>
  );
}
