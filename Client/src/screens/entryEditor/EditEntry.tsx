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
import {
  ENTRY_MAPPING,
  entryBody,
  type EntryValues,
  PLAIN_ENTRY,
  shownTime,
} from "./entryValues";
import { showStep } from "../../components/steps/stepValues";
import { startUploads } from "../../services/photos/uploads";
import { useRecentDuties, visitsOf } from "./useVisits";

function Form({ entry }: { entry: ProcedureEntry }): ReactElement {
  const [{ zone }, finish] = [useViewer(), useFinish(t("Sent for review"))];
  const detail = useRead(
    "getCase",
    { id: entry.caseId },
    { enabled: entry.caseAvailable },
  ).data;
  const duties = useRecentDuties().data;
  const form = useApiForm<"resubmitEntry", EntryValues>({
    ...ENTRY_MAPPING,
    endpoint: "resubmitEntry",
    defaults: {
      ...PLAIN_ENTRY,
      differed: entry.changedStep !== null,
      actualStep: showStep(entry.changedStep ?? entry),
      competencyAttempt: entry.competencyAttempt,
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
    onSaved(): void {
      startUploads(form.getValues("photos"), {
        owner: { type: "case", id: entry.caseId },
        entryId: entry.id,
      });
      finish();
    },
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
      <EntryFields
        form={form}
        detail={detail}
        visits={detail ? visitsOf(detail, duties) : []}
      />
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
