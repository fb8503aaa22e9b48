import type { Person } from "@chairtime/contract";
import type { ReactElement } from "react";
import DateRangeFields, {
  readRange,
  showRange,
} from "../../components/forms/DateRangeFields";
import EditorPane from "../../components/forms/EditorPane";
import PeopleField from "../../components/forms/PeopleField";
import TextField from "../../components/forms/TextField";
import { useApiForm } from "../../components/forms/useApiForm";
import { useToday, useViewer } from "../../provider/viewer";
import { useFinish } from "../../routes/panes";
import { t } from "../../translations/i18n";

export default function NewTimeAway(): ReactElement {
  const [{ user, role }, today, finish] = [
    useViewer(),
    useToday(),
    useFinish(t("Time away saved")),
  ];
  const student: Person[] =
    role === "student" ? [{ id: user.id, fullName: user.fullName }] : [];
  const form = useApiForm({
    endpoint: "addTimeAway",
    defaults: { studentId: student, reason: "", ...showRange(today) },
    toCall: (values) => ({
      body: {
        studentId: values.studentId[0]?.id ?? "",
        reason: values.reason,
        ...readRange(values),
      },
    }),
    onSaved: () => finish(),
  });
  return (
    <EditorPane
      title={t("Add time away")}
      subtitle={t(
        "Bookings on these days stay, and are listed to move or cancel.",
      )}
      form={form}
      submitLabel={t("Save")}
    >
      {role === "admin" && (
        <PeopleField
          control={form.control}
          name="studentId"
          label={t("Student")}
          role="student"
          required
        />
      )}
      <TextField
        control={form.control}
        name="reason"
        label={t("Reason")}
        placeholder={t("Externship")}
      />
      <DateRangeFields control={form.control} />
    </EditorPane>
  );
}
