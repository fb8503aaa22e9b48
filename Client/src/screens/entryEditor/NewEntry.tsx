import {
  type Booking,
  type CaseDetail,
  endedCaseRefusal,
  isChairTime,
  schoolDay,
} from "@chairtime/contract";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import ActionButton from "../../components/buttons/ActionButton";
import DraftPane from "../../components/drafts/DraftPane";
import { useDraftForm, useDraftId } from "../../components/drafts/useDraftForm";
import LoadedPane from "../../components/layout/LoadedPane";
import Callout from "../../components/states/Callout";
import { BLANK_STEP, showStep } from "../../components/steps/stepValues";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import type { ScreenProps, StackParams } from "../../routes/screenMap";
import { announce } from "../../services/announcements";
import { bothOf, orElse, useRead } from "../../services/api/reads";
import { serverNow } from "../../services/clock";
import { useDraftsOf } from "../../services/drafts/useDrafts";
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

/** The visit that is under way, and the step that was planned for it. */
function likelyValues(
  detail: CaseDetail,
  visits: Booking[],
  { stepId, sessionId }: StackParams["NewEntry"],
  zone: string,
): EntryValues {
  const now = serverNow();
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
  return {
    ...PLAIN_ENTRY,
    caseId: detail.id,
    caseCode: detail.caseCode,
    entryId: null,
    planStepId: step?.id ?? "",
    actualStep: step ? showStep(step) : BLANK_STEP,
    sessionId: visit?.sessionId ?? "",
    ...timeOfVisit(visit, now, zone),
  };
}

interface Props {
  draftId: string;
  /** It carries on a note that the user did not pick by name. */
  resumed?: boolean;
  defaults: EntryValues;
  detail?: CaseDetail;
  visits: Booking[];
}

function Form({
  draftId,
  resumed,
  defaults,
  detail,
  visits,
}: Props): ReactElement {
  const [{ zone }, { finish }] = [useViewer(), usePanes()];
  const form = useDraftForm<"logEntry" | "addProgressNote", "procedure">(
    "procedure",
    draftId,
    {
      ...ENTRY_MAPPING,
      endpoint: "logEntry",
      defaults,
      toCall(values) {
        const body = { ...entryBody(values, zone), draftId };
        return values.unfinished
          ? { id: values.caseId, body }
          : { body: { ...body, caseId: values.caseId } };
      },
      onSaved(saved): void {
        announce(
          "history" in saved ? t("Sent for review") : t("Progress note saved"),
        );
        finish();
      },
    },
  );
  const unfinished = useWatch({ control: form.control, name: "unfinished" });

  return (
    <DraftPane
      title={t("Log a procedure")}
      subtitle={defaults.caseCode}
      form={{
        ...form,
        submit: () =>
          form.submitTo(unfinished ? "addProgressNote" : "logEntry"),
      }}
      submitLabel={
        unfinished ? t("Save progress note") : t("Submit for review")
      }
      reason={
        detail
          ? endedCaseRefusal(detail)?.detail
          : t("This case is not available.")
      }
    >
      {resumed && (
        <Callout text={t("This is the note that you began earlier.")}>
          <ActionButton
            kind="outline"
            label={t("Start another")}
            onPress={() =>
              finish({
                name: "NewEntry",
                params: { caseId: defaults.caseId, draft: randomUUID() },
              })
            }
          />
        </Callout>
      )}
      <EntryFields isNew form={form} detail={detail} visits={visits} />
    </DraftPane>
  );
}

export default function NewEntry({
  params,
}: ScreenProps<"NewEntry">): ReactElement {
  const [{ zone }, drafts] = [useViewer(), useDraftsOf("procedure")];
  // A note that was begun for this case and step carries on.
  const [begun] = useState(() =>
    drafts
      .filter(
        ({ values }) =>
          values.caseId === params.caseId &&
          !values.entryId &&
          values.planStepId === (params.stepId ?? values.planStepId),
      )
      .at(-1),
  );
  const draftId = useDraftId(params.draft ?? begun?.id);
  const draft = drafts.find(({ id }) => id === draftId);
  const reading = bothOf(
    useRead("getCase", { id: params.caseId }),
    orElse(useRecentDuties(), []),
    (detail, duties): Omit<Props, "draftId"> => {
      const visits = visitsOf(detail, duties);
      return {
        detail,
        visits,
        defaults: likelyValues(detail, visits, params, zone),
      };
    },
  );
  return (
    <LoadedPane
      title={t("Log a procedure")}
      // What was typed stays in reach after its case has gone.
      reading={
        draft
          ? orElse(reading, { defaults: draft.values, visits: [] })
          : reading
      }
    >
      {(loaded) => (
        <Form
          key={draftId}
          draftId={draftId}
          resumed={!params.draft && Boolean(begun)}
          {...loaded}
        />
      )}
    </LoadedPane>
  );
}
