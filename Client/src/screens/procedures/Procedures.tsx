import { type ReactElement, useState } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import PagedRows from "../../components/cards/PagedRows";
import Row from "../../components/cards/Row";
import SearchBox from "../../components/forms/SearchBox";
import Pane from "../../components/layout/Pane";
import Placeholder from "../../components/states/Placeholder";
import { usePanes } from "../../routes/panes";
import { usePagedList } from "../../services/api/reads";
import { useDebounced } from "../../services/useDebounced";
import { t } from "../../translations/i18n";

export default function Procedures(): ReactElement {
  const { open } = usePanes();
  const [typed, setTyped] = useState("");
  return (
    <Pane
      fixed
      title={t("Procedure list")}
      footer={
        <ActionButton
          icon="fileUploadOutline"
          label={t("import.procedures")}
          onPress={() =>
            open({ name: "Import", params: { kind: "procedures" } })
          }
        />
      }
    >
      <SearchBox
        label={t("Search by code or name")}
        value={typed}
        onChange={setTyped}
      />
      <PagedRows
        reading={usePagedList("listProcedures", { q: useDebounced(typed) })}
        row={({ procedureCode, description, category }) => (
          <Row title={`${procedureCode} ${description}`} subtitle={category} />
        )}
        empty={
          <Placeholder
            icon="formatListChecks"
            title={typed ? t("No procedure matches") : t("No procedures yet")}
            text={t(
              "Import your school's own list, and plans complete their codes from it.",
            )}
          />
        }
      />
    </Pane>
  );
}
