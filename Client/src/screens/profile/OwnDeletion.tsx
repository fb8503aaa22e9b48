import { type ReactElement, useState } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import StatusChip from "../../components/cards/StatusChip";
import ConfirmSheet from "../../components/dialogs/ConfirmSheet";
import Section from "../../components/layout/Section";
import Loaded from "../../components/states/Loaded";
import { useViewer } from "../../provider/viewer";
import { useWholeList } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import { requestDetail } from "../deletionRequests/requestDetail";

const WHAT_HAPPENS = [
  t(
    "Removed: your name, e-mail address, phone number, class year, password, notices and drafts, and your portfolio with its photos. You can no longer sign in.",
  ),
  t(
    "Kept: bookings, procedure entries and evaluations. The school must retain these academic records, and keeps them de-identified, under a pseudonym.",
  ),
  t(
    "An administrator decides your request. Once it is completed, it cannot be undone.",
  ),
].join("\n\n");

export default function OwnDeletion(): ReactElement {
  const { user, zone } = useViewer();
  const [asking, setAsking] = useState(false);
  const requests = useWholeList(
    "listDeletionRequests",
    { userId: user.id },
    { polled: true },
  );
  return (
    <Section title={t("Your data")}>
      <Loaded reading={requests}>
        {([latest]) => (
          <>
            {latest && (
              <RowGroup>
                <Row
                  title={t("Deletion request")}
                  subtitle={requestDetail(latest, zone)}
                  trailing={<StatusChip status={latest.status} />}
                />
              </RowGroup>
            )}
            {latest?.status !== "pending" && (
              <ActionButton
                kind="outline"
                icon="trashCanOutline"
                label={t("Request data deletion")}
                onPress={() => setAsking(true)}
              />
            )}
          </>
        )}
      </Loaded>
      {asking && (
        <ConfirmSheet
          title={t("Request data deletion?")}
          text={WHAT_HAPPENS}
          confirm={t("Send request")}
          done={t("Request sent to the administrators")}
          endpoint="requestDeletion"
          call={() => ({})}
          onClose={() => setAsking(false)}
        />
      )}
    </Section>
  );
}
