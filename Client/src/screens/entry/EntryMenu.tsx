import type { ProcedureEntry } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import ActionMenu from "../../components/buttons/ActionMenu";
import ConfirmSheet from "../../components/dialogs/ConfirmSheet";
import { useViewer } from "../../provider/viewer";
import { t } from "../../translations/i18n";

export default function EntryMenu({
  entry: { id, version, status, withdrawn, studentId },
}: {
  entry: ProcedureEntry;
}): ReactElement {
  const { user, role } = useViewer();
  const [sheet, setSheet] = useState<"revoke" | "addendum" | "withdraw">();
  const onClose = (): void => setSheet(undefined);
  const [own, approved] = [studentId === user.id, status === "approved"];
  return (
    <>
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
    </>
  );
}
