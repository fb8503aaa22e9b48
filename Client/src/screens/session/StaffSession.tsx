import {
  DAY_MS,
  freeSlots,
  isLive,
  millis,
  sessionChangeRefusal,
  type SessionDetail,
  staffingWarning,
} from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import ChairMap from "../../components/booking/ChairMap";
import ActionButton from "../../components/buttons/ActionButton";
import ServerIconAction from "../../components/buttons/ServerIconAction";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import ButtonRow from "../../components/layout/ButtonRow";
import Section from "../../components/layout/Section";
import Callout from "../../components/states/Callout";
import Words from "../../components/text/Words";
import { useOccasion, useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import { useAction } from "../../services/api/useAction";
import { t } from "../../translations/i18n";
import BookForStudentSheet from "./BookForStudentSheet";
import CancelSessionSheet from "./CancelSessionSheet";
import { endingOf } from "./endingOf";
import RequestCard from "./RequestCard";
import SeatedRow from "./SeatedRow";
import SessionPane from "./SessionPane";
import { useApproveMany } from "../../components/booking/useApproveMany";
import LinkRow from "../../components/cards/LinkRow";
import HandOverSheet from "./HandOverSheet";

export default function StaffSession({
  session,
}: {
  session: SessionDetail;
}): ReactElement {
  const [{ user, role, school }, { now }, { open }] = [
    useViewer(),
    useOccasion(),
    usePanes(),
  ];
  const [cancelling, setCancelling] = useState(false);
  const [handingOver, setHandingOver] = useState(false);
  const many = useApproveMany();
  const [pickedChair, setPickedChair] = useState<number>();
  const takeOff = useAction("leaveWaitlist", t("Taken off the waitlist"));

  const inCharge = role === "admin" || session.preceptorIds.includes(user.id);
  const settled = sessionChangeRefusal(session, now);
  const mayBook = inCharge && !settled && freeSlots(session) > 0;
  const requests = session.bookings.filter(
    ({ status }) => inCharge && !settled && status === "requested",
  );
  const warnings = [
    ...session.preceptorOverlaps.map((overlap) =>
      t("{{preceptorName}} is also in {{clinicName}} at this time.", overlap),
    ),
    staffingWarning(
      session.capacity,
      session.preceptorIds.length,
      school.chairsPerPreceptor,
    ),
  ].filter(Boolean);

  const footer = role === "admin" && (
    <>
      {settled && (
        <Words size="small" tone="muted">
          {settled.detail}
        </Words>
      )}
      <ButtonRow>
        <ActionButton
          grow
          kind="outline"
          label={t("Edit session")}
          disabled={Boolean(settled)}
          onPress={() =>
            open({ name: "EditSession", params: { id: session.id } })
          }
        />
        <ActionButton
          grow
          kind="outline"
          label={t("Cancel session")}
          disabled={Boolean(settled)}
          onPress={() => setCancelling(true)}
        />
      </ButtonRow>
    </>
  );

  return (
    <SessionPane session={session} footer={footer}>
      {!settled && warnings.length > 0 && (
        <Callout kind="warning" text={warnings.join("\n")} />
      )}
      {!inCharge && (
        <Callout
          text={t(
            "This is not your session, so its own preceptors decide its bookings.",
          )}
        />
      )}
      <RowGroup>
        {inCharge &&
          session.status === "scheduled" &&
          millis(session.start) < now + DAY_MS && (
            <LinkRow
              icon="viewGridOutline"
              title={t("Chair board")}
              subtitle={t("waitingCalls", {
                count: session.calls.filter(
                  ({ status }) => status === "waiting",
                ).length,
              })}
              to={{ name: "Board", params: { id: session.id } }}
            />
          )}
      </RowGroup>
      {requests.length > 0 && (
        <Section title={t("Requests")}>
          {requests.map((booking) => (
            <RequestCard key={booking.id} booking={booking} />
          ))}
          {requests.length > 1 && (
            <ActionButton
              kind="outline"
              label={t("Approve all {{number}} in this session", {
                number: requests.length,
              })}
              needsServer
              busy={many.pending}
              onPress={() => many.approve(requests)}
            />
          )}
        </Section>
      )}
      <RowGroup title={t("Booked")}>
        {session.bookings
          .filter((booking) => isLive(booking) && !requests.includes(booking))
          .map((booking) => (
            <SeatedRow
              key={booking.id}
              session={session}
              booking={booking}
              inCharge={inCharge}
            />
          ))}
      </RowGroup>
      {session.status === "scheduled" && (
        <Section
          title={t("Chairs")}
          aside={t("{{bookedCount}} of {{capacity}} chairs booked", {
            bookedCount: session.bookedCount,
            capacity: session.capacity,
          })}
        >
          <ChairMap
            chairCount={session.chairCount}
            taken={session.takenChairs}
            onPick={mayBook ? setPickedChair : undefined}
          />
          {mayBook && (
            <Words size="small" tone="muted">
              {t("Tap a free chair to book it for a student.")}
            </Words>
          )}
        </Section>
      )}
      <RowGroup title={t("Waitlist")}>
        {session.waitlist.map(({ id, position, studentName }) => (
          <Row
            key={id}
            title={`${position}. ${studentName}`}
            accessory={
              <ServerIconAction
                icon="close"
                label={t("Take {{studentName}} off the waitlist", {
                  studentName,
                })}
                onPress={() => takeOff.run({ id })}
              />
            }
          />
        ))}
      </RowGroup>
      <RowGroup title={t("Declined and cancelled")}>
        {session.bookings
          .filter((booking) => !isLive(booking))
          .map((booking) => (
            <Row
              key={booking.id}
              title={booking.studentName}
              subtitle={endingOf(booking)}
            />
          ))}
      </RowGroup>
      {role === "preceptor" && inCharge && !settled && (
        <ActionButton
          kind="outline"
          icon="accountSwitchOutline"
          label={t("Hand to a colleague")}
          onPress={() => setHandingOver(true)}
        />
      )}
      {handingOver && (
        <HandOverSheet
          sessionId={session.id}
          onClose={() => setHandingOver(false)}
        />
      )}
      {many.sheet}
      {cancelling && (
        <CancelSessionSheet
          session={session}
          onClose={() => setCancelling(false)}
        />
      )}
      {pickedChair ? (
        <BookForStudentSheet
          sessionId={session.id}
          chairNumber={pickedChair}
          onClose={() => setPickedChair(undefined)}
        />
      ) : null}
    </SessionPane>
  );
}
