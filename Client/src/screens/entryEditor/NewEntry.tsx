import {
  type CaseDetail,
  endedCaseRefusal,
  schoolDay,
} from "@chairtime/contract";
import type { ReactElement } from "react";
import EditorPane from "../../components/forms/EditorPane";
import { useApiForm } from "../../components/forms/useApiForm";
import LoadedPane from "../../components/layout/LoadedPane";
import { useViewer } from "../../provider/viewer";
import { useFinish } from "../../routes/panes";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { useNow } from "../../services/clock";
import { t } from "../../translations/i18n";
import EntryFields from "./EntryFields";
import {
  ENTRY_MAPPING,
  entryBody,
  loggableSteps,
  timeOfVisit,
} from "./entryValues";

function Form({
  detail,
  params: { stepId, sessionId },
}: ScreenProps<"NewEntry"> & { detail: CaseDetail }): ReactElement {
  const [{ zone }, now, finish] = [
    useViewer(),
    useNow(),
    useFinish(t("Sent for review")),
  ];
  const steps = loggableSteps(detail);
  const visit = detail.visits.find((each) =>
    sessionId
      ? each.sessionId === sessionId
      : schoolDay(each.start, zone) === schoolDay(now, zone),
  );
  const step =
    steps.find(({ id }) => id === (stepId ?? visit?.plannedSteps[0]?.id)) ??
    (steps.length === 1 ? steps[0] : undefined);
  const form = useApiForm({
    ...ENTRY_MAPPING,
    endpoint: "logEntry",
    defaults: {
      planStepId: step?.id ?? "",
      sessionId: visit?.sessionId ?? "",
      notes: "",
      ...timeOfVisit(visit, now, zone),
    },
    toCall: (values) => ({
      body: { ...entryBody(values, zone), caseId: detail.id },
    }),
    onSaved: () => finish(),
  });
  const reason =
    endedCaseRefusal(detail)?.detail ??
    (steps.length === 0 && !form.pending
      ? t("Every step is done or awaits review.")
      : undefined);
  return (
    <EditorPane
      title={t("Log a procedure")}
      subtitle={detail.caseCode}
      form={form}
      submitLabel={t("Submit for review")}
      reason={reason}
    >
      <EntryFields form={form} detail={detail} />
    </EditorPane>
  );
}

export default function NewEntry({
  params,
}: ScreenProps<"NewEntry">): ReactElement {
  return (
    <LoadedPane
      title={t("Log a procedure")}
      reading={useRead("getCase", { id: params.caseId })}
    >
      {(detail) => <Form detail={detail} params={params} />}
    </LoadedPane>
  );
}
