import { entryStateRefusal, type ProcedureEntry } from "@chairtime/contract";
import type { ReactElement } from "react";
import EditorPane from "../../components/forms/EditorPane";
import { useApiForm } from "../../components/forms/useApiForm";
import LoadedPane from "../../components/layout/LoadedPane";
import Callout from "../../components/states/Callout";
import { useViewer } from "../../provider/viewer";
import { useFinish } from "../../routes/panes";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { dots } from "../../services/wording";
import { t } from "../../translations/i18n";
import EntryFields from "./EntryFields";
import { ENTRY_MAPPING, entryBody, shownTime } from "./entryValues";

function Form({ entry }: { entry: ProcedureEntry }): ReactElement {
  const [{ zone }, finish] = [useViewer(), useFinish(t("Sent for review"))];
  const detail = useRead(
    "getCase",
    { id: entry.caseId },
    { enabled: entry.caseAvailable },
  ).data;
  const form = useApiForm({
    ...ENTRY_MAPPING,
    endpoint: "resubmitEntry",
    defaults: {
      planStepId: entry.planStepId,
      sessionId: entry.sessionId ?? "",
      notes: entry.notes,
      ...shownTime(entry.performedAt, zone),
    },
    version: entry.version,
    toCall: (values, version) => ({
      id: entry.id,
      body: { ...entryBody(values, zone), version },
    }),
    onSaved: () => finish(),
  });
  return (
    <EditorPane
      title={t("Edit and resubmit")}
      subtitle={dots(entry.caseCode, entry.description)}
      form={form}
      submitLabel={t("Resubmit")}
      reason={entryStateRefusal(entry, "returned")?.detail}
    >
      {entry.reviewComment ? (
        <Callout
          kind="warning"
          text={`${entry.reviewerName}: “${entry.reviewComment}”`}
        />
      ) : null}
      <EntryFields form={form} detail={detail} />
    </EditorPane>
  );
}

export default function EditEntry({
  params: { id },
}: ScreenProps<"EditEntry">): ReactElement {
  return (
    <LoadedPane
      title={t("Edit and resubmit")}
      reading={useRead("getEntry", { id })}
    >
      {(entry) => <Form entry={entry} />}
    </LoadedPane>
  );
}
