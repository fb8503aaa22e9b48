import { fields } from "@chairtime/contract";
import type { ReactElement } from "react";
import DateRangeFields, {
  readRange,
  showRange,
} from "../../components/forms/DateRangeFields";
import EditorPane from "../../components/forms/EditorPane";
import SelectField from "../../components/forms/SelectField";
import TextField from "../../components/forms/TextField";
import { clinicOptions } from "../../components/planning/options";
import { usePreviewedForm } from "../../components/planning/usePreviewedForm";
import { useToday } from "../../provider/viewer";
import { useFinish } from "../../routes/panes";
import type { ScreenProps } from "../../routes/screenMap";
import { useWholeList } from "../../services/api/reads";
import { t } from "../../translations/i18n";

export default function NewClosure({
  params,
}: ScreenProps<"NewClosure">): ReactElement {
  const [today, finish, clinics] = [
    useToday(),
    useFinish(t("Closure saved")),
    useWholeList("listClinics").data,
  ];
  const { form, sheet } = usePreviewedForm({
    endpoint: "createClosure",
    preview: "previewClosure",
    labels: { sessions: "sessionsCancelled", bookings: "bookingsCancelled" },
    confirm: t("Close these days"),
    defaults: {
      name: "",
      clinicId: params?.clinicId ?? "",
      ...showRange(fields.day.safeParse(params?.date).data ?? today),
    },
    toCall: (values) => ({
      body: {
        name: values.name,
        clinicId: values.clinicId || null,
        ...readRange(values),
      },
    }),
    onSaved: () => finish(),
  });
  return (
    <EditorPane
      title={t("New closure")}
      subtitle={t(
        "Sessions on these days are cancelled, and their students are told.",
      )}
      form={form}
      submitLabel={t("Preview")}
    >
      <TextField
        control={form.control}
        name="name"
        label={t("Reason")}
        placeholder={t("Snow day")}
      />
      <DateRangeFields control={form.control} />
      <SelectField
        control={form.control}
        name="clinicId"
        label={t("What closes")}
        options={[
          { value: "", label: t("Whole school") },
          ...clinicOptions(clinics),
        ]}
      />
      {sheet}
    </EditorPane>
  );
}
