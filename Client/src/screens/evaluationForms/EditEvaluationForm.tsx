import type { ReactElement } from "react";
import LoadedPane from "../../components/layout/LoadedPane";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import FormBuilder from "./FormBuilder";

export default function EditEvaluationForm({
  params: { id },
}: ScreenProps<"EditEvaluationForm">): ReactElement {
  return (
    <LoadedPane title={t("Edit form")} reading={useRead("getForm", { id })}>
      {(saved) => <FormBuilder saved={saved} />}
    </LoadedPane>
  );
}
