import {
  caseBookingRefusal,
  type CaseDetail,
  closingRefusal,
  endedCaseRefusal,
} from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import ActionMenu from "../../components/buttons/ActionMenu";
import IconAction from "../../components/buttons/IconAction";
import ConfirmSheet from "../../components/dialogs/ConfirmSheet";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import { useAction } from "../../services/api/useAction";
import { t } from "../../translations/i18n";
import TransferSheet from "./TransferSheet";

export default function CaseMenu({
  detail,
}: {
  detail: CaseDetail;
}): ReactElement {
  const [{ role }, { open }] = [useViewer(), usePanes()];
  const [sheet, setSheet] = useState<"close" | "transfer">();
  const dismiss = (): void => setSheet(undefined);
  const reopen = useAction("reopenCase", t("Case reopened"));
  const [{ id }, ended] = [detail, endedCaseRefusal(detail)];
  return (
    <>
      {role === "admin" && !ended && (
        <IconAction
          icon="pencilOutline"
          label={t("Edit case")}
          onPress={() => open({ name: "EditCase", params: { id } })}
        />
      )}
      <IconAction
        icon="history"
        label={t("Timeline")}
        onPress={() => open({ name: "Timeline", params: { id } })}
      />
      {role !== "student" && (
        <ActionMenu
          title={t("Case actions")}
          items={[
            {
              icon: "calendarSearch",
              label: t("Book next visit"),
              reason: caseBookingRefusal(detail)?.detail,
              onPress: () =>
                open({ name: "OpenSlots", params: { caseId: id } }),
            },
            {
              icon: "chartBoxOutline",
              label: t("Student's progress"),
              onPress: () =>
                open({
                  name: "StudentProgress",
                  params: { id: detail.studentId },
                }),
            },
            role === "admin" && {
              icon: "accountSwitchOutline",
              label: t("Transfer to another student"),
              reason: ended?.detail,
              onPress: () => setSheet("transfer"),
            },
            ended
              ? {
                  icon: "undoVariant",
                  label: t("Reopen case"),
                  needsServer: true,
                  onPress: () => reopen.run({ id }),
                }
              : {
                  icon: "close",
                  label: t("Close case"),
                  reason: closingRefusal(detail)?.detail,
                  onPress: () => setSheet("close"),
                },
          ]}
        />
      )}
      {sheet === "transfer" && (
        <TransferSheet detail={detail} onClose={dismiss} />
      )}
      {sheet === "close" && (
        <ConfirmSheet
          title={t("Close this case?")}
          text={t(
            "Its coming visits are cancelled. Credit already earned stays.",
          )}
          asks={t("Reason")}
          insists={t("Say why the case is closed.")}
          confirm={t("Close case")}
          done={t("Case closed")}
          endpoint="closeCase"
          call={(reason) => ({ id, body: { reason } })}
          onClose={dismiss}
        />
      )}
    </>
  );
}
