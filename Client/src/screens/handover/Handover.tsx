import {
  type CaseSummary,
  type Person,
  type Suggestion,
  transferRefusal,
} from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import Panel from "../../components/cards/Panel";
import PeopleSheet from "../../components/dialogs/PeopleSheet";
import EditorPane from "../../components/forms/EditorPane";
import TextField from "../../components/forms/TextField";
import { useApiForm } from "../../components/forms/useApiForm";
import LoadedPane from "../../components/layout/LoadedPane";
import Pane from "../../components/layout/Pane";
import Callout from "../../components/states/Callout";
import Placeholder from "../../components/states/Placeholder";
import StudentField, { reasonFor } from "../../components/steps/StudentField";
import Words from "../../components/text/Words";
import { useFinish } from "../../routes/panes";
import type { ScreenProps } from "../../routes/screenMap";
import { bothOf, useRead, useWholeList } from "../../services/api/reads";
import { serverNow } from "../../services/clock";
import { dots, workName } from "../../services/wording";
import { t } from "../../translations/i18n";

const TITLE = t("Hand over cases");

function Form(props: {
  cases: CaseSummary[];
  inChair: CaseSummary[];
  suggestions: Suggestion[][];
}): ReactElement {
  // The rows stay as they were opened, whatever else changes meanwhile.
  const [{ cases, inChair, suggestions }] = useState(props);
  const finish = useFinish(t("Cases handed over"));
  const form = useApiForm({
    endpoint: "transferCases",
    defaults: {
      transfers: cases.map((_, index) => ({
        studentId: (suggestions[index] ?? [])
          .slice(0, 1)
          .map(({ id, fullName }): Person => ({ id, fullName })),
        note: "",
      })),
    },
    toCall: ({ transfers }) => ({
      body: {
        transfers: transfers.map(({ studentId, note }, index) => ({
          caseId: cases[index]?.id ?? "",
          studentId: studentId[0]?.id ?? "",
          note,
        })),
      },
    }),
    onSaved: () => finish(),
  });
  const chosen = useWatch({ control: form.control, name: "transfers" });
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
      submitLabel={t("handOverCases", { count: cases.length })}
    >
      {leftOut}
      {cases.map(({ id, caseCode, discipline, openSteps }, index) => {
        const suggested = suggestions[index]?.find(
          (each) => each.id === chosen[index]?.studentId[0]?.id,
        );
        return (
          <View key={id} role="group" aria-label={caseCode}>
            <Panel>
              <View>
                <Words size="heading">{dots(caseCode, discipline)}</Words>
                <Words size="small" tone="muted">
                  {openSteps.map(workName).join("; ") || t("No steps left")}
                </Words>
              </View>
              <StudentField
                control={form.control}
                name={`transfers.${index}.studentId`}
                label={t("New student")}
                hint={suggested && reasonFor(suggested)}
                suggestions={suggestions[index]}
              />
              <TextField
                control={form.control}
                name={`transfers.${index}.note`}
                label={t("Handover note")}
                clinical
              />
            </Panel>
          </View>
        );
      })}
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
