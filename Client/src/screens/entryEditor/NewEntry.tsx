import {
  type Booking,
  type CaseDetail,
  endedCaseRefusal,
  isChairTime,
  schoolDay,
} from "@chairtime/contract";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import EditorPane from "../../components/forms/EditorPane";
import { useApiForm } from "../../components/forms/useApiForm";
import LoadedPane from "../../components/layout/LoadedPane";
import { BLANK_STEP, showStep } from "../../components/steps/stepValues";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import type { ScreenProps } from "../../routes/screenMap";
import { announce } from "../../services/announcements";
import { bothOf, useRead } from "../../services/api/reads";
import { useNow } from "../../services/clock";
import { startUploads } from "../../services/photos/uploads";
import { t } from "../../translations/i18n";
import EntryFields from "./EntryFields";
import {
  ENTRY_MAPPING,
  entryBody,
  type EntryValues,
  loggableSteps,
  PLAIN_ENTRY,
  timeOfVisit,
} from "./entryValues";
import { useRecentDuties, visitsOf } from "./useVisits";

function Form({
  detail,
  visits,
  params: { stepId, sessionId },
}: ScreenProps<"NewEntry"> & {
  detail: CaseDetail;
  visits: Booking[];
}): ReactElement {
  const [{ zone }, now, { finish }] = [useViewer(), useNow(), usePanes()];
  const steps = loggableSteps(detail);
  const todays = visits.filter(
    (each) => schoolDay(each.start, zone) === schoolDay(now, zone),
  );
  const visit =
    visits.find((each) => each.sessionId === sessionId) ??
    todays.filter((each) => isChairTime(each, now)).at(-1) ??
    todays.find((each) => each.caseId);
  const wanted = [stepId, ...(visit?.plannedSteps.map(({ id }) => id) ?? [])];
  const step =
    wanted.flatMap((id) => steps.filter((each) => each.id === id))[0] ??
    (sessionId || steps.length === 1 ? steps[0] : undefined);

  const form = useApiForm<"logEntry" | "addProgressNote", EntryValues>({
    ...ENTRY_MAPPING,
    endpoint: "logEntry",
    defaults: {
      ...PLAIN_ENTRY,
      planStepId: step?.id ?? "",
      actualStep: step ? showStep(step) : BLANK_STEP,
      sessionId: visit?.sessionId ?? "",
      ...timeOfVisit(visit, now, zone),
    },
    toCall: (values) =>
      values.unfinished
        ? { id: detail.id, body: entryBody(values, zone) }
        : { body: { ...entryBody(values, zone), caseId: detail.id } },
    onSaved(saved): void {
      const entryId = "history" in saved ? saved.id : undefined;
      startUploads(form.getValues("photos"), {
        owner: { type: "case", id: detail.id },
        entryId,
      });
      announce(entryId ? t("Sent for review") : t("Progress note saved"));
      finish();
    },
  });
  const unfinished = useWatch({ control: form.control, name: "unfinished" });

  return (
    <EditorPane
      title={t("Log a procedure")}
      subtitle={detail.caseCode}
      form={{
        ...form,
        submit: () =>
          form.submitTo(unfinished ? "addProgressNote" : "logEntry"),
      }}
      submitLabel={
        unfinished ? t("Save progress note") : t("Submit for review")
      }
      reason={endedCaseRefusal(detail)?.detail}
    >
      <EntryFields isNew form={form} detail={detail} visits={visits} />
    </EditorPane>
  );
}

export default function NewEntry({
  params,
}: ScreenProps<"NewEntry">): ReactElement {
  const reading = bothOf(
    useRead("getCase", { id: params.caseId }),
    useRecentDuties(),
    (detail, duties) => ({ detail, visits: visitsOf(detail, duties) }),
  );
  return (
    <LoadedPane title={t("Log a procedure")} reading={reading}>
      {(loaded) => <Form {...loaded} params={params} />}
    </LoadedPane>
  );
}
