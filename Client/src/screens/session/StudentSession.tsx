import { isLive, type SessionDetail } from "@chairtime/contract";
import type { ReactElement } from "react";
import LoadedPane from "../../components/layout/LoadedPane";
import { useWholeList } from "../../services/api/reads";
import BookingForm from "./BookingForm";
import OwnBooking from "./OwnBooking";

export default function StudentSession({
  session,
  caseId,
}: {
  session: SessionDetail;
  caseId?: string;
}): ReactElement {
  const booking = session.bookings.find(isLive);
  const cases = useWholeList("listCases", { status: "active" });
  if (booking) return <OwnBooking session={session} booking={booking} />;
  return (
    <LoadedPane title={session.clinicName} reading={cases}>
      {(own) => <BookingForm session={session} cases={own} caseId={caseId} />}
    </LoadedPane>
  );
}
