import type { ReactElement } from "react";
import LinkRow from "../../components/cards/LinkRow";
import RowGroup from "../../components/cards/RowGroup";
import ListPane from "../../components/layout/ListPane";
import { someNamesOf } from "../../components/forms/PeopleField";
import { useToday } from "../../provider/viewer";
import { useWholeList } from "../../services/api/reads";
import { daysOf, dots } from "../../services/wording";
import { t } from "../../translations/i18n";

export default function Rotations(): ReactElement {
  const rotations = useWholeList("listRotations", { from: useToday() });
  return (
    <ListPane
      title={t("Rotations")}
      reading={rotations}
      add={{ label: t("New rotation"), to: { name: "NewRotation" } }}
      empty={{
        icon: "sync",
        title: t("No rotations ahead"),
        text: t(
          "A rotation puts a group of students on duty in a clinic, with no case.",
        ),
      }}
    >
      {(items) => (
        <RowGroup>
          {items.map((rotation) => (
            <LinkRow
              to={{ name: "EditRotation", params: { id: rotation.id } }}
              key={rotation.id}
              title={rotation.name}
              subtitle={`${dots(rotation.clinicName, daysOf(rotation.firstDate, rotation.lastDate), t("dutiesToCome", { count: rotation.comingDutyCount }))}\n${someNamesOf(rotation.students)}`}
            />
          ))}
        </RowGroup>
      )}
    </ListPane>
  );
}
