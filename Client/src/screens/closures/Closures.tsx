import type { Closure } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import IconAction from "../../components/buttons/IconAction";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import ConfirmSheet from "../../components/dialogs/ConfirmSheet";
import ListPane from "../../components/layout/ListPane";
import { useToday } from "../../provider/viewer";
import { useWholeList } from "../../services/api/reads";
import { daysOf, dots } from "../../services/wording";
import { t } from "../../translations/i18n";

export default function Closures(): ReactElement {
  const closures = useWholeList("listClosures", { from: useToday() });
  const [removing, setRemoving] = useState<Closure>();
  return (
    <>
      <ListPane
        title={t("Closures")}
        reading={closures}
        add={{ label: t("New closure"), to: { name: "NewClosure" } }}
        empty={{
          icon: "calendarRemoveOutline",
          title: t("No closures ahead"),
          text: t(
            "Add holidays before the weekly sessions, and those days are skipped.",
          ),
        }}
      >
        {(items) => (
          <RowGroup>
            {items.map((closure) => (
              <Row
                key={closure.id}
                title={closure.name}
                subtitle={dots(
                  daysOf(closure.firstDate, closure.lastDate),
                  closure.clinicName ?? t("Whole school"),
                )}
                accessory={
                  <IconAction
                    icon="trashCanOutline"
                    label={t("Remove {{name}}", { name: closure.name })}
                    onPress={() => setRemoving(closure)}
                  />
                }
              />
            ))}
          </RowGroup>
        )}
      </ListPane>
      {removing && (
        <ConfirmSheet
          title={t("Remove {{name}}?", { name: removing.name })}
          text={t(
            "The coming sessions that it cancelled reopen, empty: students book them again. Days that it made a series skip stay without sessions.",
          )}
          confirm={t("Remove")}
          done={t("Closure removed")}
          endpoint="removeClosure"
          call={() => ({ id: removing.id })}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
}
