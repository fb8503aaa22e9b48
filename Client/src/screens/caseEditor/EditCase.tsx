import type { ReactElement } from "react";
import LoadedPane from "../../components/layout/LoadedPane";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import CaseForm from "./CaseForm";

export default function EditCase({
  params: { id },
}: ScreenProps<"EditCase">): ReactElement {
  return (
    <LoadedPane title={t("Edit case")} reading={useRead("getCase", { id })}>
      {(detail) => <CaseForm detail={detail} />}
    </LoadedPane>
  );
}
