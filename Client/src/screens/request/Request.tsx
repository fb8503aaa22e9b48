import {
  type Booking,
  decisionRefusal,
  type SessionDetail,
} from "@chairtime/contract";
import type { ReactElement } from "react";
import { useApproveMany } from "../../components/booking/useApproveMany";
import ActionButton from "../../components/buttons/ActionButton";
import LinkRow from "../../components/cards/LinkRow";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import StatusChip from "../../components/cards/StatusChip";
import LoadedPane from "../../components/layout/LoadedPane";
import Pane from "../../components/layout/Pane";
import Section from "../../components/layout/Section";
import CompetencyChart from "../../components/progress/CompetencyChart";
import Callout from "../../components/states/Callout";
import Words from "../../components/text/Words";
import { useViewer } from "../../provider/viewer";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { useNow } from "../../services/clock";
import { dots, stepName, whenOf } from "../../services/wording";
import { t } from "../../translations/i18n";
import RequestButtons from "../session/RequestButtons";

function requestsIn(session?: SessionDetail): Booking[] {
  return session?.bookings.filter(({ status }) => status === "requested") ?? [];
}

function Shown({ booking }: { booking: Booking }): ReactElement {
  const [{ zone }, now] = [useViewer(), useNow()];
  const { caseId, sessionId, studentId, plannedSteps } = booking;
  const patientCase = useRead(
    "getCase",
    { id: caseId ?? "" },
    { enabled: caseId !== null },
  ).data;
  const session = useRead("getSession", { id: sessionId }).data;
  const progress = useRead("getProgress", { id: studentId }).data?.items ?? [];
  const { approve, pending, sheet } = useApproveMany();
  const steps =
    plannedSteps.length > 0
      ? plannedSteps
      : (patientCase?.openSteps.slice(0, 1) ?? []);
  const relevant = progress.filter(({ category }) =>
    steps.some((step) => step.category === category),
  );
  const [refusal, others] = [
    decisionRefusal(booking, now),
    requestsIn(session),
  ];

  return (
    <Pane
      title={booking.studentName}
      chip={<StatusChip status={booking.status} />}
      subtitle={dots(
        whenOf(booking, zone),
        booking.clinicName,
        t("chair {{chair}}", { chair: booking.chairNumber }),
      )}
      footer={!refusal && <RequestButtons booking={booking} />}
    >
      {refusal && <Callout text={refusal.detail} />}
      {booking.note ? <Words>{`“${booking.note}”`}</Words> : null}
      <RowGroup>
        {patientCase && (
          <LinkRow
            icon="toothOutline"
            title={dots(patientCase.caseCode, patientCase.discipline)}
            subtitle={patientCase.chiefComplaint}
            to={{ name: "Case", params: { id: patientCase.id } }}
          />
        )}
      </RowGroup>
      <RowGroup
        title={
          plannedSteps.length > 0
            ? t("Planned for this visit")
            : t("Next in the plan")
        }
      >
        {steps.map((step) => (
          <Row key={step.id} title={stepName(step)} subtitle={step.category} />
        ))}
      </RowGroup>
      {relevant.length > 0 && (
        <Section title={t("Progress")}>
          <CompetencyChart studentId={studentId} items={relevant} />
        </Section>
      )}
      <RowGroup>
        <LinkRow
          icon="calendarOutline"
          title={t("Open the session")}
          subtitle={
            session &&
            t("{{bookedCount}} of {{capacity}} chairs booked", {
              bookedCount: session.bookedCount,
              capacity: session.capacity,
            })
          }
          to={{ name: "Session", params: { id: sessionId } }}
        />
      </RowGroup>
      {others.length > 1 && (
        <ActionButton
          kind="outline"
          label={t("Approve all {{number}} in this session", {
            number: others.length,
          })}
          busy={pending}
          needsServer
          onPress={() => approve(others)}
        />
      )}
      {sheet}
    </Pane>
  );
}

export default function Request({
  params: { id },
}: ScreenProps<"Request">): ReactElement {
  return (
    <LoadedPane
      title={t("Request")}
      reading={useRead("getBooking", { id }, { polled: true })}
    >
      {(booking) => <Shown booking={booking} />}
    </LoadedPane>
  );
}
