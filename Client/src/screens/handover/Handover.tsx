import {
  type CaseSummary,
  type Suggestion,
  transferRefusal,
} from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import PeopleSheet from "../../components/dialogs/PeopleSheet";
import EditorPane from "../../components/forms/EditorPane";
import { type ApiForm, useApiForm } from "../../components/forms/useApiForm";
import LoadedPane from "../../components/layout/LoadedPane";
import Pane from "../../components/layout/Pane";
import Callout from "../../components/states/Callout";
import Placeholder from "../../components/states/Placeholder";
import { useFinish } from "../../routes/panes";
import type { ScreenProps } from "../../routes/screenMap";
import { bothOf, useRead, useWholeList } from "../../services/api/reads";
import { serverNow } from "../../services/clock";
import { dots } from "../../services/wording";
import { t } from "../../translations/i18n";
import HandoverCard from "./HandoverCard";
import {
  firstChoice,
  handoverMapping,
  type HandoverValues,
} from "./handoverValues";

const TITLE = t("Hand over cases");

function Form(props: {
  cases: CaseSummary[];
  inChair: CaseSummary[];
  suggestions: Suggestion[][];
}): ReactElement {
  // The rows stay as they were opened, whatever else changes meanwhile.
  const [{ cases, inChair, suggestions }] = useState(props);
  const finish = useFinish(t("Cases handed over"));
  const mappingOf = ({ choices }: HandoverValues) =>
    handoverMapping(cases, choices);
  const form: ApiForm<HandoverValues> = useApiForm({
    endpoint: "transferCases",
    defaults: {
      choices: cases.map((summary, index) =>
        firstChoice(summary, suggestions[index]),
      ),
    },
    toCall: (values) => ({ body: mappingOf(values).body }),
    fieldFor: (field) => mappingOf(form.getValues()).fieldFor(field),
    onSaved: () => finish(),
  });
  const choices = useWatch({ control: form.control, name: "choices" });
  const { transfers, completeIds } = mappingOf({ choices }).body;
  const submitLabel = dots(
    (transfers.length > 0 || completeIds.length === 0) &&
      t("handOverCases", { count: transfers.length }),
    completeIds.length > 0 &&
      t("Complete {{cases}}", {
        cases: t("cases", { count: completeIds.length }),
      }),
  );
  const leftOut = inChair.map(({ id, caseCode }) => (
    <Callout
      key={id}
      kind="warning"
      text={t(
        "{{caseCode}} is in a chair now. Hand it over once the visit has ended.",
        { caseCode },
      )}
    />
  ));
  if (cases.length === 0)
    return (
      <Pane title={TITLE}>
        {leftOut.length > 0 ? (
          leftOut
        ) : (
          <Placeholder
            icon="checkCircleOutline"
            title={t("This student has no active cases")}
          />
        )}
      </Pane>
    );

  return (
    <EditorPane
      title={TITLE}
      subtitle={t(
        "From {{name}}. Coming visits are cancelled, and listed to book again.",
        { name: cases[0]?.studentName ?? "" },
      )}
      form={form}
      submitLabel={submitLabel}
    >
      {leftOut}
      {cases.map((summary, index) => (
        <HandoverCard
          key={summary.id}
          control={form.control}
          index={index}
          summary={summary}
          suggestions={suggestions[index]}
        />
      ))}
    </EditorPane>
  );
}

function OfStudent({ studentId }: { studentId: string }): ReactElement {
  const cases = useWholeList(
    "listCases",
    { status: "active", studentId },
    { afresh: true },
  );
  const movable = cases.data?.filter(
    (each) => !transferRefusal(each, serverNow()),
  );
  const plans = movable?.map(({ openSteps }) =>
    openSteps.map(({ category }) => category),
  );
  const suggestions = useRead(
    "suggestStudents",
    { body: { plans: plans ?? [], exceptId: studentId } },
    { enabled: Boolean(plans), keepPrevious: true },
  );
  return (
    <LoadedPane
      title={TITLE}
      reading={bothOf(cases, suggestions, (own, { items }) => ({
        cases: movable ?? [],
        inChair: own.filter((each) => !movable?.includes(each)),
        suggestions: items,
      }))}
    >
      {(loaded) => <Form {...loaded} />}
    </LoadedPane>
  );
}

export default function Handover({
  params,
}: ScreenProps<"Handover">): ReactElement {
  const [studentId, setStudentId] = useState(params?.studentId);
  const [choosing, setChoosing] = useState(true);
  if (studentId) return <OfStudent studentId={studentId} />;
  return (
    <Pane title={TITLE}>
      <Placeholder
        icon="accountSwitchOutline"
        title={t("Who is leaving?")}
        text={t("Each of their active cases gets a suggested new student.")}
        action={{
          label: t("Choose a student"),
          onPress: () => setChoosing(true),
        }}
      />
      {choosing && (
        <PeopleSheet
          title={t("Who is leaving?")}
          role="student"
          formerToo
          chosen={[]}
          onPick={({ id }) => setStudentId(id)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Pane>
  );
}
