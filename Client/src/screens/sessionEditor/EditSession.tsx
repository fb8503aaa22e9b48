import { type Session, sessionChangeRefusal } from "@chairtime/contract";
import type { ReactElement } from "react";
import EditorPane from "../../components/forms/EditorPane";
import LoadedPane from "../../components/layout/LoadedPane";
import ScopeField from "../../components/planning/ScopeField";
import {
  type CalendarBasics,
  useCalendarBasics,
} from "../../components/planning/useCalendarBasics";
import { usePreviewedForm } from "../../components/planning/usePreviewedForm";
import { useViewer } from "../../provider/viewer";
import { useFinish } from "../../routes/panes";
import type { ScreenProps } from "../../routes/screenMap";
import { bothOf, useRead } from "../../services/api/reads";
import { useNow } from "../../services/clock";
import { t } from "../../translations/i18n";
import SessionFields from "./SessionFields";
import { sessionMapping, valuesOf } from "./sessionValues";

function Form({
  session,
  basics,
}: {
  session: Session;
  basics: CalendarBasics;
}): ReactElement {
  const [{ zone }, now, finish] = [
    useViewer(),
    useNow(),
    useFinish(t("Changes saved")),
  ];
  const { toBody, ...mapping } = sessionMapping(basics, zone, session.termId);
  const { form, sheet } = usePreviewedForm({
    ...mapping,
    endpoint: "editSession",
    preview: "previewSessionEdit",
    labels: { sessions: "sessionsChanged", bookings: "bookingsAffected" },
    confirm: t("Save changes"),
    defaults: valuesOf(session, zone),
    version: session.version,
    toCall: (values, version) => ({
      id: session.id,
      body: { ...toBody(values), scope: values.scope, version },
    }),
    onSaved: () => finish(),
  });
  return (
    <EditorPane
      title={t("Edit session")}
      form={form}
      submitLabel={t("Preview")}
      reason={sessionChangeRefusal(session, now)?.detail}
    >
      <SessionFields
        form={form}
        clinics={basics.clinics}
        sessionId={session.id}
      />
      {session.seriesId ? <ScopeField control={form.control} /> : null}
      {sheet}
    </EditorPane>
  );
}

export default function EditSession({
  params: { id },
}: ScreenProps<"EditSession">): ReactElement {
  const reading = bothOf(
    useRead("getSession", { id }),
    useCalendarBasics(),
    (session, basics) => ({ session, basics }),
  );
  return (
    <LoadedPane title={t("Edit session")} reading={reading}>
      {(loaded) => <Form {...loaded} />}
    </LoadedPane>
  );
}
