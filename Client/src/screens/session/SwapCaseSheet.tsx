import type { Booking } from "@chairtime/contract";
import type { ReactElement } from "react";
import CaseFields from "../../components/booking/CaseFields";
import Sheet from "../../components/dialogs/Sheet";
import SubmitBar from "../../components/forms/SubmitBar";
import { useApiForm } from "../../components/forms/useApiForm";
import Loaded from "../../components/states/Loaded";
import { announce } from "../../services/announcements";
import { useWholeList } from "../../services/api/reads";
import { t } from "../../translations/i18n";

export default function SwapCaseSheet({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose(): void;
}): ReactElement {
  const cases = useWholeList("listCases", {
    status: "active",
    studentId: booking.studentId,
  });
  const form = useApiForm({
    endpoint: "swapBookingCase",
    defaults: { caseId: booking.caseId ?? "", planStepIds: [] as string[] },
    toCall: (body) => ({ id: booking.id, body }),
    onSaved() {
      announce(t("Booking updated"));
      onClose();
    },
  });
  return (
    <Sheet
      title={t("Swap the case")}
      onClose={onClose}
      footer={<SubmitBar form={form} label={t("Use this case")} />}
    >
      <Loaded reading={cases}>
        {(own) => <CaseFields control={form.control} cases={own} />}
      </Loaded>
    </Sheet>
  );
}
