import type { SessionDetail } from "@chairtime/contract";
import type { ReactElement, ReactNode } from "react";
import StatusChip from "../../components/cards/StatusChip";
import Pane from "../../components/layout/Pane";
import { useViewer } from "../../provider/viewer";
import { dots, namesOf, whenOf } from "../../services/wording";
import { t } from "../../translations/i18n";

export default function SessionPane({
  session,
  children,
  ...pane
}: {
  session: SessionDetail;
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const { zone } = useViewer();
  const classes =
    session.cohortYears.length > 0 &&
    t("for the class of {{years}}", { years: session.cohortYears.join(", ") });
  return (
    <Pane
      title={session.clinicName}
      subtitle={`${whenOf(session, zone)}\n${dots(session.location, namesOf(session.preceptors), classes)}`}
      chip={session.status === "cancelled" && <StatusChip status="cancelled" />}
      {...pane}
    >
      {children}
    </Pane>
  );
}
