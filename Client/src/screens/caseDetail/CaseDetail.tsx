import {
  caseBookingRefusal,
  type CaseDetail as Detail,
  completionRefusal,
  endedCaseRefusal,
  millis,
} from "@chairtime/contract";
import { memo, type ReactElement } from "react";
import BookingRow from "../../components/booking/BookingRow";
import ActionButton from "../../components/buttons/ActionButton";
import RowGroup from "../../components/cards/RowGroup";
import StatusChip from "../../components/cards/StatusChip";
import EntryCard from "../../components/entries/EntryCard";
import DraftGroup from "../../components/drafts/DraftGroup";
import ButtonRow from "../../components/layout/ButtonRow";
import Columns from "../../components/layout/Columns";
import LoadedPane from "../../components/layout/LoadedPane";
import Pane from "../../components/layout/Pane";
import Section from "../../components/layout/Section";
import AddPhotoButton from "../../components/photos/AddPhotoButton";
import PhotoStrip from "../../components/photos/PhotoStrip";
import UploadList from "../../components/photos/UploadList";
import Callout from "../../components/states/Callout";
import ToothChart from "../../components/teeth/ToothChart";
import Words from "../../components/text/Words";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { useAction } from "../../services/api/useAction";
import { useNow } from "../../services/clock";
import { dayOf, dots } from "../../services/wording";
import { useDraftsOf } from "../../services/drafts/useDrafts";
import { startUploads } from "../../services/photos/uploads";
import { t } from "../../translations/i18n";
import CaseMenu from "./CaseMenu";
import ProcedureLog from "./ProcedureLog";
import ProposalCard from "./ProposalCard";
import TreatmentPlan from "./TreatmentPlan";

function Footer({ detail }: { detail: Detail }): ReactElement {
  const [{ role }, { open }] = [useViewer(), usePanes()];
  const complete = useAction("completeCase", t("Case completed"));
  const [{ id }, reason] = [detail, caseBookingRefusal(detail)?.detail];
  if (role !== "student")
    return (
      <ActionButton
        kind="approve"
        icon="check"
        label={t("Confirm as completed")}
        busy={complete.pending}
        needsServer
        onPress={() => complete.run({ id })}
      />
    );
  return (
    <>
      {reason ? (
        <Words size="small" tone="muted">
          {reason}
        </Words>
      ) : null}
      <ButtonRow>
        <ActionButton
          grow
          kind="outline"
          label={t("Book next visit")}
          disabled={Boolean(reason)}
          onPress={() => open({ name: "OpenSlots", params: { caseId: id } })}
        />
        <ActionButton
          grow
          label={t("Log a procedure")}
          disabled={Boolean(endedCaseRefusal(detail))}
          onPress={() => open({ name: "NewEntry", params: { caseId: id } })}
        />
      </ButtonRow>
    </>
  );
}

function StatusNote({
  detail: { id, status, statusNote, studentName },
}: {
  detail: Detail;
}): ReactElement | null {
  const [{ role }, accept] = [
    useViewer(),
    useAction("acceptCase", t("Handover confirmed")),
  ];
  if (status !== "transferred")
    return statusNote ? (
      <Callout
        text={t(
          status === "closed" ? "Closed: {{name}}" : "Handover note: {{name}}",
          { name: statusNote },
        )}
      />
    ) : null;
  const lead =
    role === "student"
      ? t("This case was handed to you.")
      : t("Handed to {{studentName}}, who has yet to confirm.", {
          studentName,
        });
  return (
    <Callout
      kind="warning"
      text={[lead, statusNote].filter(Boolean).join("\n\n")}
    >
      {role !== "preceptor" && (
        <ActionButton
          label={t("Confirm the handover")}
          busy={accept.pending}
          needsServer
          onPress={() => accept.run({ id })}
        />
      )}
    </Callout>
  );
}

const Shown = memo(function Shown({
  detail,
}: {
  detail: Detail;
}): ReactElement {
  const [{ user, role, zone }, now] = [useViewer(), useNow()];
  const {
    id,
    studentName,
    preceptorName,
    nextVisit,
    procedureEntries,
    visits,
  } = detail;
  const active = !endedCaseRefusal(detail);
  const toSign = procedureEntries.filter(
    (entry) =>
      entry.status === "submitted" &&
      entry.supervisedByMe &&
      entry.studentId !== user.id,
  );
  const proposals = detail.planSteps.filter(
    (step) =>
      role === "preceptor" &&
      active &&
      step.state === "proposed" &&
      !procedureEntries.some(
        (entry) => entry.planStepId === step.id && !entry.withdrawn,
      ),
  );
  const waits = toSign.length + proposals.length > 0;
  const chart = <ToothChart steps={detail.planSteps} />;
  const drafts = useDraftsOf("procedure");
  const visitRows = (coming: boolean): ReactElement[] =>
    visits
      .filter(
        ({ end, outcome, studentId }) =>
          (millis(end) > now && !outcome && studentId === detail.studentId) ===
          coming,
      )
      .map((booking) => (
        <BookingRow key={booking.id} booking={booking} inCase />
      ));

  return (
    <Pane
      title={detail.caseCode}
      chip={<StatusChip status={detail.status} />}
      subtitle={dots(
        detail.discipline,
        preceptorName
          ? t("{{studentName}} with {{preceptorName}}", {
              studentName,
              preceptorName,
            })
          : studentName,
        nextVisit
          ? t("next visit {{day}}", { day: dayOf(nextVisit, zone) })
          : active && t("no next visit"),
      )}
      actions={<CaseMenu detail={detail} />}
      footer={
        (role === "student" || !completionRefusal(detail)) && (
          <Footer detail={detail} />
        )
      }
    >
      <Words>
        <Words size="strong">{t("Chief complaint")}</Words>{" "}
        {detail.chiefComplaint}
      </Words>
      <StatusNote detail={detail} />
      <UploadList ownerId={id} />
      <DraftGroup
        title={t("Not submitted yet")}
        drafts={drafts.filter(({ values }) => values.caseId === id)}
      />
      {/* The chart goes below a decision, so that its buttons are in view. */}
      {!waits && chart}
      <Columns least={340}>
        {waits && (
          <Section title={t("Waiting for you")}>
            {toSign.map((entry) => (
              <EntryCard key={entry.id} entry={entry} />
            ))}
            {proposals.map((step) => (
              <ProposalCard key={step.id} step={step} />
            ))}
            {chart}
          </Section>
        )}
        <TreatmentPlan detail={detail} />
        <>
          <RowGroup title={t("Coming visits")}>{visitRows(true)}</RowGroup>
          <ProcedureLog detail={detail} />
          {(active || detail.attachments.length > 0) && (
            <Section title={t("Photos")}>
              <PhotoStrip photos={detail.attachments} />
              {active && (
                <AddPhotoButton
                  needsServer
                  onAdd={(photos) => startUploads(photos, { caseId: id })}
                />
              )}
            </Section>
          )}
          <RowGroup title={t("Past visits")}>
            {visitRows(false).reverse()}
          </RowGroup>
        </>
      </Columns>
    </Pane>
  );
});

export default function CaseDetail({
  params: { id },
}: ScreenProps<"Case">): ReactElement {
  return (
    <LoadedPane title={t("Case")} reading={useRead("getCase", { id })}>
      {(detail) => <Shown detail={detail} />}
    </LoadedPane>
  );
}
