import { type CaseDetail, endedCaseRefusal } from "@chairtime/contract";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import StatusChip from "../../components/cards/StatusChip";
import EntryChip from "../../components/entries/EntryChip";
import { currentEntryOf } from "../../components/entries/currentEntryOf";
import Section from "../../components/layout/Section";
import Words from "../../components/text/Words";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import type { Destination } from "../../routes/screenMap";
import { t } from "../../translations/i18n";

export default function TreatmentPlan({
  detail,
}: {
  detail: CaseDetail;
}): ReactElement {
  const [{ role }, { open }] = [useViewer(), usePanes()];
  const { doneCount, stepCount } = detail;
  const mayLog = role === "student" && !endedCaseRefusal(detail);
  return (
    <Section
      title={t("Treatment plan")}
      aside={t("{{doneCount}} of {{stepCount}} done", { doneCount, stepCount })}
    >
      <View className="border-t border-line">
        {stepCount === 0 && (
          <Words tone="muted" className="py-3">
            {t("No steps yet. An administrator adds them.")}
          </Words>
        )}
        {detail.planSteps.map((step) => {
          const entry = currentEntryOf(detail, step.id);
          const to: Destination | false = entry
            ? { name: "Entry", params: { id: entry.id } }
            : mayLog && {
                name: "NewEntry",
                params: { caseId: detail.id, stepId: step.id },
              };
          return (
            <Pressable
              key={step.id}
              role={to ? "button" : undefined}
              focusable={Boolean(to)}
              disabled={!to}
              onPress={() => to && open(to)}
              className="min-h-14 flex-row items-center gap-3 border-b border-line py-2 active:opacity-60"
            >
              <Words size="strong" className="min-w-[52px]">
                {step.procedureCode}
              </Words>
              <View className="flex-1">
                <Words>{step.description}</Words>
                <Words size="tiny" tone="muted">
                  {step.category}
                </Words>
              </View>
              {step.done ? (
                <StatusChip status="done" />
              ) : entry ? (
                <EntryChip entry={entry} />
              ) : (
                <Words size="small" tone="muted">
                  {t("Planned")}
                </Words>
              )}
            </Pressable>
          );
        })}
      </View>
    </Section>
  );
}
