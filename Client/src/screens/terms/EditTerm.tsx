import type { ReactElement } from "react";
import LoadedPane from "../../components/layout/LoadedPane";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import TermForm from "./TermForm";

export default function EditTerm({
  params: { id },
}: ScreenProps<"EditTerm">): ReactElement {
  return (
    <LoadedPane title={t("Edit term")} reading={useRead("getTerm", { id })}>
      {(term) => <TermForm term={term} />}
    </LoadedPane>
  );
}
