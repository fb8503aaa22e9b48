import { type ReactElement, useState } from "react";
import LinkRow from "../../components/cards/LinkRow";
import PagedRows from "../../components/cards/PagedRows";
import SearchBox from "../../components/forms/SearchBox";
import Page from "../../components/layout/Page";
import Pane from "../../components/layout/Pane";
import Placeholder from "../../components/states/Placeholder";
import { usePanes } from "../../routes/panes";
import { usePagedList } from "../../services/api/reads";
import { useDebounced } from "../../services/useDebounced";
import { personDetail } from "../../services/wording";
import { t } from "../../translations/i18n";

/** A tab for preceptors, and a screen under More for administrators. */
export default function StudentList(): ReactElement {
  const Frame = usePanes().side === "list" ? Page : Pane;
  const [typed, setTyped] = useState("");
  const students = usePagedList("listUsers", {
    role: "student",
    active: "true",
    q: useDebounced(typed),
  });
  return (
    <Frame fixed title={t("Students")}>
      <SearchBox
        label={t("Search by name")}
        value={typed}
        onChange={setTyped}
      />
      <PagedRows
        reading={students}
        row={(student) => (
          <LinkRow
            title={student.fullName}
            subtitle={personDetail(student)}
            to={{ name: "StudentProgress", params: { id: student.id } }}
          />
        )}
        empty={
          <Placeholder
            icon="accountGroupOutline"
            title={typed ? t("Nobody has that name.") : t("No students yet")}
          />
        }
      />
    </Frame>
  );
}
