import type { ReactElement } from "react";
import LoadedPane from "../../components/layout/LoadedPane";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import PersonForm from "./PersonForm";

export default function EditPerson({
  params: { id },
}: ScreenProps<"EditPerson">): ReactElement {
  return (
    <LoadedPane title={t("Edit person")} reading={useRead("getUser", { id })}>
      {(person) => <PersonForm person={person} />}
    </LoadedPane>
  );
}
