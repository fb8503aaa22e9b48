import type { Session } from "@chairtime/contract";
import type { ReactElement } from "react";
import ConfirmSheet from "../../components/dialogs/ConfirmSheet";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import { dots, whenOf } from "../../services/wording";
import { t } from "../../translations/i18n";

/** Staff book a case's next visit for its student. */
export default function BookSheet({
  caseId,
  session,
  onClose,
}: {
  caseId: string;
  session: Session;
  onClose(): void;
}): ReactElement {
  const [{ zone }, { back }] = [useViewer(), usePanes()];
  return (
    <ConfirmSheet
      title={t("Book this visit?")}
      text={t(
        "{{when}}\n\nThe student gets the next free chair, and is told.",
        { when: dots(whenOf(session, zone), session.clinicName) },
      )}
      confirm={t("Book chair")}
      done={t("Chair booked")}
      endpoint="requestBooking"
      call={() => ({ body: { sessionId: session.id, caseId } })}
      onDone={back}
      onClose={onClose}
    />
  );
}
