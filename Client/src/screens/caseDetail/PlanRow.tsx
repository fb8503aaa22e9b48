import {
  type CaseDetail,
  endedCaseRefusal,
  type PlanStep,
  stepChangeRefusal,
  stepWithdrawalRefusal,
} from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";
import ActionMenu from "../../components/buttons/ActionMenu";
import StatusChip from "../../components/cards/StatusChip";
import ConfirmSheet from "../../components/dialogs/ConfirmSheet";
import { currentEntryOf } from "../../components/entries/currentEntryOf";
import EntryChip from "../../components/entries/EntryChip";
import { useNarrow } from "../../components/layout/useNarrow";
import Words from "../../components/text/Words";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import type { Destination } from "../../routes/screenMap";
import { dots, stepName, workName, wrapWell } from "../../services/wording";
import { t } from "../../translations/i18n";
import StepSheet from "./StepSheet";

export default function PlanRow({
  detail,
  step,
}: {
  detail: CaseDetail;
  step: PlanStep;
}): ReactElement {
  const [{ role }, { open }] = [useViewer(), usePanes()];
  const narrow = useNarrow();
  const [sheet, setSheet] = useState<"edit" | "remove" | "withdraw">();
  const onClose = (): void => setSheet(undefined);
  const { id, state, done } = step;
  const [entry, active] = [
    currentEntryOf(detail, id),
    !endedCaseRefusal(detail),
  ];
  const notes = detail.progressNotes.filter(
    ({ planStepId }) => planStepId === id,
  ).length;
  const to: Destination | false = entry
    ? { name: "Entry", params: { id: entry.id } }
    : role === "student" &&
      active &&
      state === "planned" && {
        name: "NewEntry",
        params: { caseId: detail.id, stepId: id },
      };
  const locked = stepChangeRefusal(step, role)?.detail;
  const hasMenu =
    active && !done && state !== "withdrawn" && (role !== "student" || !locked);

  function standing(): ReactElement {
    if (done) return <StatusChip status="done" />;
    if (entry && state !== "withdrawn") return <EntryChip entry={entry} />;
    if (state !== "planned") return <StatusChip status={state} />;
    return (
      <Words size="small" tone="muted">
        {notes > 0 ? t("visitsSoFar", { count: notes }) : t("Planned")}
      </Words>
    );
  }

  return (
    <View className="flex-row items-center border-b border-line">
      <Pressable
        role={to ? "button" : undefined}
        focusable={Boolean(to)}
        disabled={!to}
        onPress={() => to && open(to)}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2 active:opacity-60"
      >
        {!narrow && (
          <Words size="strong" className="min-w-[50px]">
            {step.procedureCode}
          </Words>
        )}
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <View className="shrink grow basis-[110px]">
            <Words className={state === "withdrawn" ? "line-through" : ""}>
              {wrapWell(workName(step))}
            </Words>
            <Words size="tiny" tone="muted">
              {dots(
                narrow && step.procedureCode,
                step.reason ? `“${step.reason}”` : step.category,
              )}
            </Words>
          </View>
          {standing()}
        </View>
      </Pressable>
      {/* Staff have a menu on each open step, so the others keep its place. */}
      {!hasMenu &&
        active &&
        role !== "student" &&
        detail.doneCount < detail.stepCount && <View className="w-12" />}
      {hasMenu && (
        <ActionMenu
          title={stepName(step)}
          items={[
            {
              icon: "pencilOutline",
              label: t("Edit step"),
              reason: locked,
              onPress: () => setSheet("edit"),
            },
            {
              icon: "trashCanOutline",
              label: t("Remove step"),
              reason: locked,
              onPress: () => setSheet("remove"),
            },
            role !== "student" && {
              icon: "close",
              label: t("Withdraw step"),
              reason: stepWithdrawalRefusal(step, entry?.status === "submitted")
                ?.detail,
              onPress: () => setSheet("withdraw"),
            },
          ]}
        />
      )}
      {sheet === "edit" && (
        <StepSheet caseId={detail.id} step={step} onClose={onClose} />
      )}
      {sheet === "remove" && (
        <ConfirmSheet
          title={t("Remove this step?")}
          text={stepName(step)}
          confirm={t("Remove")}
          done={t("Step removed")}
          endpoint="removeStep"
          call={() => ({ id })}
          onClose={onClose}
        />
      )}
      {sheet === "withdraw" && (
        <ConfirmSheet
          title={t("Withdraw this step?")}
          text={t(
            "It stays in the plan, struck through, and no longer blocks completion.",
          )}
          asks={t("Reason")}
          confirm={t("Withdraw")}
          done={t("Step withdrawn")}
          endpoint="withdrawStep"
          call={(reason) => ({ id, body: { reason } })}
          onClose={onClose}
        />
      )}
    </View>
  );
}
