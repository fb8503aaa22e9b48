import { fields, type Term } from "@chairtime/contract";
import type { ReactElement } from "react";
import LinkRow from "../../components/cards/LinkRow";
import RowGroup from "../../components/cards/RowGroup";
import DateRangeFields, {
  type DayRange,
  readRange,
  showRange,
} from "../../components/forms/DateRangeFields";
import EditorPane from "../../components/forms/EditorPane";
import TextField from "../../components/forms/TextField";
import { useApiForm } from "../../components/forms/useApiForm";
import { useFinish } from "../../routes/panes";
import { t } from "../../translations/i18n";
import { useWatch } from "react-hook-form";
import Callout from "../../components/states/Callout";
import { useWholeList } from "../../services/api/reads";
import { readTypedDay } from "../../services/typedTime";
import { daysOf } from "../../services/wording";

export default function TermForm({ term }: { term?: Term }): ReactElement {
  const finish = useFinish(t("Term saved"));
  const form = useApiForm<
    "createTerm" | "editTerm",
    DayRange & { name: string }
  >({
    endpoint: term ? "editTerm" : "createTerm",
    defaults: term
      ? { name: term.name, ...showRange(term.startDate, term.endDate) }
      : { name: "", firstDate: "", lastDate: "" },
    version: term?.version,
    toCall(values, version) {
      const { firstDate, lastDate } = readRange(values);
      const body = {
        name: values.name,
        startDate: firstDate,
        endDate: lastDate,
      };
      return term ? { id: term.id, body: { ...body, version } } : { body };
    },
    fieldFor: (field) =>
      ({ startDate: "firstDate", endDate: "lastDate" })[field],
    // A new term is empty, so filling it is what comes next.
    onSaved: ({ id }) =>
      finish(term ? undefined : { name: "BuildTerm", params: { termId: id } }),
  });
  const [first, last] = useWatch({
    control: form.control,
    name: ["firstDate", "lastDate"],
  }).map((typed) => fields.day.safeParse(readTypedDay(typed)).data);
  const overlapped = useWholeList("listTerms").data?.find(
    ({ id, startDate, endDate }) =>
      id !== term?.id &&
      !form.pending &&
      first &&
      last &&
      first <= endDate &&
      startDate <= last,
  );
  return (
    <EditorPane
      title={term ? t("Edit term") : t("New term")}
      form={form}
      submitLabel={t("Save term")}
    >
      <TextField control={form.control} name="name" label={t("Name")} />
      <DateRangeFields control={form.control} />
      {overlapped && (
        <Callout
          kind="warning"
          text={t(
            "These dates overlap {{name}} ({{days}}). Sessions of both terms share the same chairs.",
            {
              name: overlapped.name,
              days: daysOf(overlapped.startDate, overlapped.endDate),
            },
          )}
        />
      )}
      <RowGroup>
        {term && (
          <LinkRow
            icon="calendarMultiple"
            title={t("Add weekly sessions")}
            subtitle={t("sessions", { count: term.sessionCount })}
            to={{ name: "BuildTerm", params: { termId: term.id } }}
          />
        )}
      </RowGroup>
    </EditorPane>
  );
}
