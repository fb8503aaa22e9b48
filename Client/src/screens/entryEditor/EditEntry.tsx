import { entryStateRefusal, type ProcedureEntry } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import DraftPane from "../../components/drafts/DraftPane";
import { useDraftForm, useDraftId } from "../../components/drafts/useDraftForm";
import LoadedPane from "../../components/layout/LoadedPane";
import Callout from "../../components/states/Callout";
import { showStep } from "../../components/steps/stepValues";
import { useViewer } from "../../provider/viewer";
import { useFinish } from "../../routes/panes";
import type { ScreenProps } from "../../routes/screenMap";
import { orElse, useRead } from "../../services/api/reads";
import { useDraftsOf } from "../../services/drafts/useDrafts";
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
import { useRecentDuties, visitsOf } from "./useVisits";

function valuesOf(entry: ProcedureEntry, zone: string): EntryValues {
  return {
    ...PLAIN_ENTRY,
    caseId: entry.caseId,
    caseCode: entry.caseCode,
    entryId: entry.id,
    differed: entry.changedStep !== null,
    actualStep: showStep(entry.changedStep ?? entry),
    competencyAttempt: entry.competencyAttempt,
    planStepId: entry.planStepId,
    sessionId: entry.sessionId ?? "",
    notes: entry.notes,
    ...shownTime(entry.performedAt, zone),
  };
}

interface Props {
  draftId: string;
  defaults: EntryValues;
  entry?: ProcedureEntry;
}

function Form({ draftId, defaults, entry }: Props): ReactElement {
  const [{ zone }, finish] = [useViewer(), useFinish(t("Sent for review"))];
  const detail = useRead(
    "getCase",
    { id: defaults.caseId },
    { enabled: entry?.caseAvailable ?? false },
  ).data;
  const duties = useRecentDuties().data;
  const form = useDraftForm("procedure", draftId, {
    ...ENTRY_MAPPING,
    endpoint: "resubmitEntry",
    defaults,
    version: entry?.version,
    toCall: (values, version) => ({
      id: entry?.id ?? "",
      body: { ...entryBody(values, zone), version, draftId },
    }),
    onSaved: () => finish(),
  });
  return (
    <DraftPane
      title={t("Edit and resubmit")}
      subtitle={dots(defaults.caseCode, entry?.description)}
      form={form}
      submitLabel={t("Resubmit")}
      reason={
        entry
          ? entryStateRefusal(entry, "returned")?.detail
          : t("This entry is not available.")
      }
    >
      {entry?.reviewComment ? (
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
    </DraftPane>
  );
}

export default function EditEntry({
  params,
}: ScreenProps<"EditEntry">): ReactElement {
  const [{ zone }, drafts] = [useViewer(), useDraftsOf("procedure")];
  const [begun] = useState(() =>
    drafts.find(({ values }) => values.entryId === params.id),
  );
  const draftId = useDraftId(params.draft ?? begun?.id);
  const draft = drafts.find(({ id }) => id === draftId);
  const { data: entry, ...read } = useRead("getEntry", { id: params.id });
  const reading = {
    ...read,
    data: entry && { entry, defaults: valuesOf(entry, zone) },
  };
  return (
    <LoadedPane<Omit<Props, "draftId">>
      title={t("Edit and resubmit")}
      reading={
        draft
          ? orElse<Omit<Props, "draftId">>(reading, { defaults: draft.values })
          : reading
      }
    >
      {(loaded) => <Form key={draftId} draftId={draftId} {...loaded} />}
    </LoadedPane>
  );
}
