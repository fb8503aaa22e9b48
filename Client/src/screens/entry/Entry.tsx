import { formatMoment, type ProcedureEntry } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import ActionMenu from "../../components/buttons/ActionMenu";
import LinkRow from "../../components/cards/LinkRow";
import RowGroup from "../../components/cards/RowGroup";
import ConfirmSheet from "../../components/dialogs/ConfirmSheet";
import EntryCard from "../../components/entries/EntryCard";
import EntryChip from "../../components/entries/EntryChip";
import LoadedPane from "../../components/layout/LoadedPane";
import Pane from "../../components/layout/Pane";
import Section from "../../components/layout/Section";
import Callout from "../../components/states/Callout";
import Words from "../../components/text/Words";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { dots } from "../../services/wording";
import { t } from "../../translations/i18n";

function Shown({ entry }: { entry: ProcedureEntry }): ReactElement {
  const [{ user, role, zone }, { open }] = [useViewer(), usePanes()];
  const [sheet, setSheet] = useState<"revoke" | "addendum" | "withdraw">();
  const onClose = (): void => setSheet(undefined);
  const { id, version, status, withdrawn } = entry;
  const [own, approved, returned] = [
    entry.studentId === user.id,
    status === "approved",
    status === "returned" && !withdrawn,
  ];

  const menu = (
    <ActionMenu
      title={t("Entry actions")}
      items={[
        approved &&
          (own || role === "preceptor") && {
            icon: "plus",
            label: t("Add an addendum"),
            onPress: () => setSheet("addendum"),
          },
        approved &&
          role === "preceptor" && {
            icon: "undoVariant",
            label: t("Revoke the approval"),
            onPress: () => setSheet("revoke"),
          },
        !approved &&
          !withdrawn &&
          (own || role === "admin") && {
            icon: "trashCanOutline",
            label: t("Withdraw the entry"),
            onPress: () => setSheet("withdraw"),
          },
      ]}
    />
  );

  return (
    <Pane
      title={entry.description}
      chip={<EntryChip entry={entry} />}
      subtitle={dots(entry.procedureCode, entry.category, entry.caseCode)}
      actions={menu}
      footer={
        own &&
        returned && (
          <ActionButton
            label={t("Edit and resubmit")}
            onPress={() => open({ name: "EditEntry", params: { id } })}
          />
        )
      }
    >
      {returned && (
        <Callout
          kind="warning"
          text={`${entry.reviewerName}: “${entry.reviewComment}”`}
        />
      )}
      <EntryCard entry={entry} />
      <RowGroup>
        {entry.caseAvailable && (
          <LinkRow
            icon="toothOutline"
            title={t("Open case {{caseCode}}", { caseCode: entry.caseCode })}
            to={{ name: "Case", params: { id: entry.caseId } }}
          />
        )}
      </RowGroup>
      <Section title={t("History")}>
        {entry.history.map((event) => (
          <View key={event.id} className="border-l-2 border-line py-1 pl-3">
            <Words size="label">
              {t(`event.${event.kind}`, { name: event.actorName })}
            </Words>
            <Words size="tiny" tone="muted">
              {formatMoment(event.at, zone)}
            </Words>
            {event.text && event.text !== entry.notes ? (
              <Words size="small">{event.text}</Words>
            ) : null}
          </View>
        ))}
      </Section>
      {sheet === "addendum" && (
        <ConfirmSheet
          title={t("Add an addendum")}
          text={t(
            "The signed entry stays as it is, with your correction beneath it.",
          )}
          asks={t("Correction")}
          confirm={t("Add")}
          done={t("Addendum added")}
          endpoint="addAddendum"
          call={(text) => ({ id, body: { text } })}
          onClose={onClose}
        />
      )}
      {sheet === "revoke" && (
        <ConfirmSheet
          title={t("Revoke the approval?")}
          text={t(
            "The entry goes back to the student, its step reopens and its credit is removed.",
          )}
          asks={t("Reason")}
          confirm={t("Revoke")}
          done={t("Approval revoked")}
          endpoint="revokeApproval"
          call={(reason) => ({ id, body: { version, reason } })}
          onClose={onClose}
        />
      )}
      {sheet === "withdraw" && (
        <ConfirmSheet
          title={t("Withdraw the entry?")}
          text={t(
            "It stays in the log as withdrawn, and its step can be logged again.",
          )}
          confirm={t("Withdraw")}
          done={t("Entry withdrawn")}
          endpoint="withdrawEntry"
          call={() => ({ id })}
          onClose={onClose}
        />
      )}
    </Pane>
  );
}

export default function Entry({
  params: { id },
}: ScreenProps<"Entry">): ReactElement {
  return (
    <LoadedPane title={t("Entry")} reading={useRead("getEntry", { id })}>
      {(entry) => <Shown entry={entry} />}
    </LoadedPane>
  );
}
