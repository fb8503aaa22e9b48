import type { Session } from "@chairtime/contract";
import type { ReactElement } from "react";
import { useOccasion, useViewer } from "../../provider/viewer";
import { dots, hoursOf, namesOf } from "../../services/wording";
import LinkRow from "../cards/LinkRow";
import StatusChip from "../cards/StatusChip";
import { lookOf } from "./sessionLook";

export default function SessionRow({
  session,
}: {
  session: Session;
}): ReactElement {
  const [{ zone }, { role, now }] = [useViewer(), useOccasion()];
  const look = lookOf(session, role, now);
  const [state = "", detail] = look.label.split(" · ");
  return (
    <LinkRow
      title={session.clinicName}
      subtitle={`${dots(hoursOf(session, zone), detail)}\n${namesOf(session.preceptors)}`}
      trailing={<StatusChip status={look.chip} label={state} />}
      to={{ name: "Session", params: { id: session.id } }}
    />
  );
}
