import { fields, schoolDay } from "@chairtime/contract";
import type { ReactElement } from "react";
import EditorPane from "../../components/forms/EditorPane";
import { useApiForm } from "../../components/forms/useApiForm";
import LoadedPane from "../../components/layout/LoadedPane";
import FirstThingsFirst from "../../components/planning/FirstThingsFirst";
import {
  type CalendarBasics,
  useCalendarBasics,
} from "../../components/planning/useCalendarBasics";
import { useViewer } from "../../provider/viewer";
import { useFinish } from "../../routes/panes";
import type { ScreenProps } from "../../routes/screenMap";
import { useNow } from "../../services/clock";
import { showDay } from "../../services/typedTime";
import { t } from "../../translations/i18n";
import SessionFields from "./SessionFields";
import { sessionMapping, type SessionValues } from "./sessionValues";

function Form({
  basics,
  params,
}: ScreenProps<"NewSession"> & { basics: CalendarBasics }): ReactElement {
  const [{ zone }, now, finish] = [
    useViewer(),
    useNow(),
    useFinish(t("Session added")),
  ];
  const { toBody, ...mapping } = sessionMapping(basics, zone);
  const date = showDay(
    fields.day.safeParse(params?.date).data ?? schoolDay(now, zone),
  );
  const active = basics.clinics.filter((each) => each.active);
  const clinic =
    active.length === 1
      ? active[0]
      : active.find(({ id }) => id === params?.clinicId);
  const defaults: SessionValues = {
    clinicId: clinic?.id ?? "",
    date,
    startTime: "9:00 AM",
    endTime: "11:45 AM",
    preceptors: [],
    capacity: "",
    cohortYears: [],
    scope: "one",
  };
  const form = useApiForm({
    ...mapping,
    endpoint: "createSession",
    defaults,
    toCall: (values) => ({ body: toBody(values) }),
    onSaved: ({ id }) => finish({ name: "Session", params: { id } }),
  });
  return (
    <EditorPane
      title={t("New session")}
      form={form}
      submitLabel={t("Save session")}
    >
      <SessionFields form={form} clinics={basics.clinics} />
    </EditorPane>
  );
}

export default function NewSession({
  params,
}: ScreenProps<"NewSession">): ReactElement {
  return (
    <LoadedPane title={t("New session")} reading={useCalendarBasics()}>
      {(basics) => (
        <FirstThingsFirst title={t("New session")} basics={basics}>
          <Form basics={basics} params={params} />
        </FirstThingsFirst>
      )}
    </LoadedPane>
  );
}
