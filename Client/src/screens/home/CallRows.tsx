import type { Home } from "@chairtime/contract";
import type { ReactElement } from "react";
import LinkRow from "../../components/cards/LinkRow";
import RowGroup from "../../components/cards/RowGroup";
import StatusChip from "../../components/cards/StatusChip";
import { useViewer } from "../../provider/viewer";
import { useNow } from "../../services/clock";
import { dots, waitedFor } from "../../services/wording";
import { t } from "../../translations/i18n";

/** Someone is sitting idle at a chair, so these come before everything else on Home. */
export default function CallRows({ calls }: Pick<Home, "calls">): ReactElement {
  const [isStudent, now] = [useViewer().role === "student", useNow()];
  return (
    <RowGroup title={t("Waiting for a check")}>
      {calls.map(
        ({
          id,
          kind,
          position,
          sessionId,
          chairNumber,
          studentName,
          createdAt,
        }) => (
          <LinkRow
            key={id}
            icon="handBackRight"
            title={t(`check.${kind}`)}
            subtitle={
              isStudent
                ? t("You are no. {{position}} in line", {
                    position: position ?? 1,
                  })
                : dots(
                    t("Chair {{chair}}", { chair: chairNumber }),
                    studentName,
                  )
            }
            trailing={
              <StatusChip
                status="requested"
                label={waitedFor(createdAt, now)}
              />
            }
            to={{
              name: isStudent ? "Session" : "Board",
              params: { id: sessionId },
            }}
          />
        ),
      )}
    </RowGroup>
  );
}
