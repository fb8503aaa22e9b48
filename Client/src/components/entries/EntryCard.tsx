import type { ProcedureEntry } from "@chairtime/contract";
import type { ReactElement } from "react";
import { stepName, wrapWell } from "../../services/wording";
import Panel from "../cards/Panel";
import Words from "../text/Words";
import EntryWork from "./EntryWork";
import ReviewForm from "./ReviewForm";

/** An entry to sign, inside its case. */
export default function EntryCard({
  entry,
}: {
  entry: ProcedureEntry;
}): ReactElement {
  return (
    <ReviewForm entry={entry}>
      {(fields, buttons) => (
        <Panel>
          <Words size="heading">{wrapWell(stepName(entry))}</Words>
          <EntryWork entry={entry} />
          {fields}
          {buttons}
        </Panel>
      )}
    </ReviewForm>
  );
}
