import type { Term } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import ActionButton from "../../components/buttons/ActionButton";
import LinkRow from "../../components/cards/LinkRow";
import RowGroup from "../../components/cards/RowGroup";
import OptionSheet from "../../components/dialogs/OptionSheet";
import DateRangeFields, {
  type DayRange,
  readRange,
  showRange,
} from "../../components/forms/DateRangeFields";
import EditorPane from "../../components/forms/EditorPane";
import SelectField from "../../components/forms/SelectField";
import Columns from "../../components/layout/Columns";
import LoadedPane from "../../components/layout/LoadedPane";
import Section from "../../components/layout/Section";
import { useShifts } from "../../components/planning/busyPreceptors";
import FirstThingsFirst from "../../components/planning/FirstThingsFirst";
import { termOptions } from "../../components/planning/options";
import {
  type CalendarBasics,
  useCalendarBasics,
} from "../../components/planning/useCalendarBasics";
import { usePreviewedForm } from "../../components/planning/usePreviewedForm";
import Words from "../../components/text/Words";
import { useToday } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import type { ScreenProps } from "../../routes/screenMap";
import { announce, announceFailure } from "../../services/announcements";
import { readOnce } from "../../services/api/reads";
import { readTypedDay } from "../../services/typedTime";
import { t } from "../../translations/i18n";
import AddPatternsSheet from "./AddPatternsSheet";
import PatternCard from "./PatternCard";
import { type PlanValues, readPattern, showPattern } from "./planValues";

function restOf({ startDate, endDate }: Term, today: string): DayRange {
  return showRange(
    startDate < today && today <= endDate ? today : startDate,
    endDate,
  );
}

function Form({
  basics: { clinics, terms },
  term,
}: {
  basics: CalendarBasics;
  term: Term;
}): ReactElement {
  const [today, { finish }] = [useToday(), usePanes()];
  const [dialog, setDialog] = useState<"add" | "copy">();
  const close = (): void => setDialog(undefined);
  const { form, sheet } = usePreviewedForm<"buildTerm", PlanValues>({
    endpoint: "buildTerm",
    preview: "previewTermPlan",
    labels: { sessions: "sessionsMade" },
    confirm: t("Add sessions"),
    ifNoSessions: t("No open day of this range is on a chosen weekday."),
    defaults: { termId: term.id, ...restOf(term, today), patterns: [] },
    toCall: (values) => ({
      body: {
        termId: values.termId,
        ...readRange(values),
        patterns: values.patterns.map(readPattern),
      },
    }),
    fieldFor: (field) => (field === "patterns" ? "" : undefined),
    onSaved({ sessionCount }) {
      announce(t("sessionsAdded", { count: sessionCount }));
      finish();
    },
  });
  const {
    fields: patterns,
    append,
    insert,
    remove,
  } = useFieldArray({ control: form.control, name: "patterns" });
  const [firstDay, lastDay] = useWatch({
    control: form.control,
    name: ["firstDate", "lastDate"],
  });
  const stored = useShifts(readTypedDay(firstDay), readTypedDay(lastDay));
  const sources = terms.filter(({ sessionCount }) => sessionCount > 0);

  function followTerm(termId: string): void {
    const { firstDate, lastDate } = restOf(
      terms.find(({ id }) => id === termId) ?? term,
      today,
    );
    form.setValue("firstDate", firstDate);
    form.setValue("lastDate", lastDate);
  }

  function copyFrom(id: string): void {
    readOnce("getTermPattern", { id }).then(({ items }) => {
      if (items.length === 0)
        announce(t("That term has no weekly pattern to copy."), "failure");
      append(items.map(showPattern), { shouldFocus: false });
    }, announceFailure);
  }

  return (
    <EditorPane
      title={t("Add weekly sessions")}
      form={form}
      submitLabel={t("Preview")}
    >
      <SelectField
        control={form.control}
        name="termId"
        label={t("Term")}
        options={termOptions(terms)}
        onChosen={followTerm}
      />
      <DateRangeFields control={form.control} />
      <RowGroup>
        <LinkRow
          icon="calendarRemoveOutline"
          title={t("Holidays and closures")}
          subtitle={t("Add them first, and those days are skipped.")}
          to={{ name: "Closures" }}
        />
      </RowGroup>
      <Section title={t("The week")}>
        {patterns.length === 0 && (
          <Words tone="muted">
            {sources.length > 0
              ? t(
                  "Choose clinics and half days, or start from another term's week.",
                )
              : t("Choose clinics and half days, then who teaches each.")}
          </Words>
        )}
        {patterns.map((pattern, index) => (
          <PatternCard
            key={pattern.id}
            control={form.control}
            index={index}
            clinics={clinics}
            stored={stored}
            onSuggest={(capacity) =>
              form.setValue(`patterns.${index}.capacity`, capacity)
            }
            onRemove={() => remove(index)}
            onSplit={() => {
              const values = form.getValues(`patterns.${index}`);
              remove(index);
              insert(
                index,
                [...values.weekdays]
                  .sort()
                  .map((weekday) => ({ ...values, weekdays: [weekday] })),
                { shouldFocus: false },
              );
            }}
          />
        ))}
        <Columns least={230}>
          <ActionButton
            kind="outline"
            icon="plus"
            label={t("Clinics and half days")}
            onPress={() => setDialog("add")}
          />
          {sources.length > 0 && (
            <ActionButton
              kind="outline"
              icon="contentCopy"
              label={t("Copy a term's week")}
              needsServer
              onPress={() => setDialog("copy")}
            />
          )}
        </Columns>
      </Section>
      {dialog === "add" && (
        <AddPatternsSheet
          clinics={clinics}
          onAdd={(added) => append(added, { shouldFocus: false })}
          onClose={close}
        />
      )}
      {dialog === "copy" && (
        <OptionSheet
          title={t("Copy a term's week")}
          options={termOptions(sources)}
          value={undefined}
          onChoose={copyFrom}
          onClose={close}
        />
      )}
      {sheet}
    </EditorPane>
  );
}

export default function BuildTerm({
  params,
}: ScreenProps<"BuildTerm">): ReactElement {
  const today = useToday();
  const reading = useCalendarBasics();
  // A term that was just saved is not yet in the list, and another must not stand in for it meanwhile.
  const awaited =
    params?.termId &&
    (reading.isFetching || reading.error) &&
    !reading.data?.terms.some(({ id }) => id === params.termId);
  return (
    <LoadedPane
      title={t("Add weekly sessions")}
      reading={awaited ? { ...reading, data: undefined } : reading}
    >
      {(basics) => {
        const term =
          basics.terms.find(({ id, endDate }) =>
            params?.termId ? id === params.termId : endDate >= today,
          ) ?? basics.terms.at(-1);
        return (
          <FirstThingsFirst title={t("Add weekly sessions")} basics={basics}>
            {term && <Form key={term.id} basics={basics} term={term} />}
          </FirstThingsFirst>
        );
      }}
    </LoadedPane>
  );
}
