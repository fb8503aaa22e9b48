import type { CaseSummary, Person, Suggestion } from "@chairtime/contract";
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
import Placeholder from "../../components/states/Placeholder";
import StudentField, { reasonFor } from "../../components/steps/StudentField";
import Words from "../../components/text/Words";
import { useFinish } from "../../routes/panes";
import type { ScreenProps } from "../../routes/screenMap";
import { bothOf, useRead, useWholeList } from "../../services/api/reads";
import { dots, workName } from "../../services/wording";
import { t } from "../../translations/i18n";
import InChairWarning from "../../components/steps/InChairWarning";

const TITLE = t("Hand over cases");

function Form(props: {
  cases: CaseSummary[];
  suggestions: Suggestion[][];
}): ReactElement {
  // The rows stay as they were opened, whatever else changes meanwhile.
  const [{ cases, suggestions }] = useState(props);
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
  if (cases.length === 0)
    return (
      <Pane title={TITLE}>
        <Placeholder
          icon="checkCircleOutline"
          title={t("This student has no active cases")}
        />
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
              {cases[index] && <InChairWarning summary={cases[index]} />}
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
  const plans = cases.data?.map(({ openSteps }) =>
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
        cases: own,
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
