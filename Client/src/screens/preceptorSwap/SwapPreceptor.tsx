import type { Person } from "@chairtime/contract";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import DateRangeFields, {
  readRange,
  showRange,
} from "../../components/forms/DateRangeFields";
import EditorPane from "../../components/forms/EditorPane";
import PeopleField from "../../components/forms/PeopleField";
import SelectField from "../../components/forms/SelectField";
import LoadedPane from "../../components/layout/LoadedPane";
import { busyNotes, useShifts } from "../../components/planning/busyPreceptors";
import { clinicOptions } from "../../components/planning/options";
import { usePreviewedForm } from "../../components/planning/usePreviewedForm";
import { useToday } from "../../provider/viewer";
import { useFinish } from "../../routes/panes";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead, useWholeList } from "../../services/api/reads";
import { readTypedDay } from "../../services/typedTime";
import { namesOf } from "../../services/wording";
import { t } from "../../translations/i18n";

const TITLE = t("Swap a preceptor");

function Form({ away }: { away: Person[] }): ReactElement {
  const [today, finish, clinics] = [
    useToday(),
    useFinish(t("Preceptor swapped")),
    useWholeList("listClinics").data,
  ];
  const { form, sheet } = usePreviewedForm({
    endpoint: "swapPreceptor",
    preview: "previewPreceptorSwap",
    labels: { sessions: "sessionsChanged", bookings: "bookingsAffected" },
    confirm: t("Swap"),
    describe: ({ fromId, toId }) =>
      t(
        "{{cover}} covers for {{away}}. Both are told, and so are the booked students.",
        { cover: namesOf(toId), away: namesOf(fromId) },
      ),
    ifNoSessions: t("That preceptor has no coming sessions on those days."),
    defaults: {
      fromId: away,
      toId: [] as Person[],
      clinicId: "",
      ...showRange(today),
    },
    toCall: (values) => ({
      body: {
        fromId: values.fromId[0]?.id ?? "",
        toId: values.toId[0]?.id ?? "",
        clinicId: values.clinicId || null,
        ...readRange(values),
      },
    }),
    onSaved: () => finish(),
  });
  const [[absent], firstDay, lastDay] = useWatch({
    control: form.control,
    name: ["fromId", "firstDate", "lastDate"],
  });
  const shifts = useShifts(readTypedDay(firstDay), readTypedDay(lastDay));
  const uncovered = shifts.filter(
    ({ preceptorIds }) => absent && preceptorIds.includes(absent.id),
  );
  return (
    <EditorPane
      title={TITLE}
      subtitle={t("For a single session, edit that session.")}
      form={form}
      submitLabel={t("Preview")}
    >
      <PeopleField
        control={form.control}
        name="fromId"
        label={t("Who is away")}
        role="preceptor"
        formerToo
        required
      />
      <DateRangeFields control={form.control} />
      <PeopleField
        control={form.control}
        name="toId"
        notes={{
          ...busyNotes(uncovered, shifts),
          ...(absent && { [absent.id]: t("Away") }),
        }}
        label={t("Who covers")}
        role="preceptor"
        required
      />
      <SelectField
        control={form.control}
        name="clinicId"
        label={t("Clinic")}
        options={[
          { value: "", label: t("All clinics") },
          ...clinicOptions(clinics),
        ]}
      />
      {sheet}
    </EditorPane>
  );
}

export default function SwapPreceptor({
  params,
}: ScreenProps<"SwapPreceptor">): ReactElement {
  const id = params?.fromId ?? "";
  const absent = useRead("getUser", { id }, { enabled: Boolean(id) });
  if (!id) return <Form away={[]} />;
  return (
    <LoadedPane title={TITLE} reading={absent}>
      {({ fullName }) => <Form away={[{ id, fullName }]} />}
    </LoadedPane>
  );
}
