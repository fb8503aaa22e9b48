import type { Person } from "@chairtime/contract";
import type { ReactElement } from "react";
import DateRangeFields, {
  readRange,
  showRange,
} from "../../components/forms/DateRangeFields";
import EditorPane from "../../components/forms/EditorPane";
import PeopleField from "../../components/forms/PeopleField";
import SelectField from "../../components/forms/SelectField";
import { clinicOptions } from "../../components/planning/options";
import { usePreviewedForm } from "../../components/planning/usePreviewedForm";
import { useToday } from "../../provider/viewer";
import { useFinish } from "../../routes/panes";
import { useWholeList } from "../../services/api/reads";
import { t } from "../../translations/i18n";

export default function SwapPreceptor(): ReactElement {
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
    defaults: {
      fromId: [] as Person[],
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
  return (
    <EditorPane
      title={t("Swap a preceptor")}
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
      <PeopleField
        control={form.control}
        name="toId"
        label={t("Who covers")}
        role="preceptor"
        required
      />
      <DateRangeFields control={form.control} />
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
