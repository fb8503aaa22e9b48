import type { Rotation } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import IconAction from "../../components/buttons/IconAction";
import LinkRow from "../../components/cards/LinkRow";
import RowGroup from "../../components/cards/RowGroup";
import ConfirmSheet from "../../components/dialogs/ConfirmSheet";
import ListPane from "../../components/layout/ListPane";
import { someNamesOf } from "../../components/forms/PeopleField";
import { useToday } from "../../provider/viewer";
import { useWholeList } from "../../services/api/reads";
import { daysOf, dots } from "../../services/wording";
import { t } from "../../translations/i18n";

export default function Rotations(): ReactElement {
  const rotations = useWholeList("listRotations", { from: useToday() });
  const [ending, setEnding] = useState<Rotation>();
  return (
    <>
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
                accessory={
                  rotation.comingDutyCount > 0 && (
                    <IconAction
                      icon="trashCanOutline"
                      label={t("End {{name}}", { name: rotation.name })}
                      onPress={() => setEnding(rotation)}
                    />
                  )
                }
              />
            ))}
          </RowGroup>
        )}
      </ListPane>
      {ending && (
        <ConfirmSheet
          title={t("End {{name}}?", { name: ending.name })}
          text={t(
            "Its coming duties are cancelled, and the students are told.",
          )}
          confirm={t("End rotation")}
          done={t("Rotation ended")}
          endpoint="endRotation"
          call={() => ({ id: ending.id })}
          onClose={() => setEnding(undefined)}
        />
      )}
    </>
  );
}
