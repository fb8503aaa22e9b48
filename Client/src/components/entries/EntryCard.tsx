import { formatMoment, type ProcedureEntry } from "@chairtime/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useViewer } from "../../provider/viewer";
import { dots, stepName } from "../../services/wording";
import Panel from "../cards/Panel";
import Words from "../text/Words";
import ReviewForm from "./ReviewForm";

/** What was done and, for a supervising preceptor, the buttons to sign or return exactly that. */
export default function EntryCard({
  entry,
  titled,
}: {
  entry: ProcedureEntry;
  titled?: boolean;
}): ReactElement {
  const { user, zone } = useViewer();
  return (
    <Panel>
      <View>
        {titled && <Words size="heading">{stepName(entry)}</Words>}
        <Words size="small" tone="muted">
          {dots(
            entry.studentName,
            formatMoment(entry.performedAt, zone),
            entry.clinicName,
          )}
        </Words>
      </View>
      <Words selectable>{entry.notes}</Words>
      {entry.status === "submitted" &&
        entry.supervisedByMe &&
        entry.studentId !== user.id && <ReviewForm entry={entry} />}
    </Panel>
  );
}
