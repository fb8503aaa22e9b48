import {
  caseBookingRefusal,
  type CaseDetail as Detail,
  completionRefusal,
  endedCaseRefusal,
} from "@chairtime/contract";
import type { ReactElement } from "react";
import BookingRow from "../../components/booking/BookingRow";
import ActionButton from "../../components/buttons/ActionButton";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import StatusChip from "../../components/cards/StatusChip";
import EntryCard from "../../components/entries/EntryCard";
import EntryRow from "../../components/entries/EntryRow";
import ButtonRow from "../../components/layout/ButtonRow";
import Columns from "../../components/layout/Columns";
import LoadedPane from "../../components/layout/LoadedPane";
import Pane from "../../components/layout/Pane";
import Section from "../../components/layout/Section";
import Callout from "../../components/states/Callout";
import Words from "../../components/text/Words";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { useAction } from "../../services/api/useAction";
import { dayOf, dots } from "../../services/wording";
import { t } from "../../translations/i18n";
import CaseMenu from "./CaseMenu";
import TreatmentPlan from "./TreatmentPlan";

function Shown({ detail }: { detail: Detail }): ReactElement {
  const [{ role, zone }, { open }] = [useViewer(), usePanes()];
  const [complete, accept] = [
    useAction("completeCase", t("Case completed")),
    useAction("acceptCase", t("Handover confirmed")),
  ];
  const {
    id,
    studentName,
    preceptorName,
    nextVisit,
    statusNote,
    procedureEntries,
  } = detail;
  const waiting = procedureEntries.filter(
    (entry) => entry.status === "submitted" && entry.supervisedByMe,
  );
  const reason = caseBookingRefusal(detail)?.detail;

  const studentFooter = (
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
  const staffFooter = !completionRefusal(detail) && (
    <ActionButton
      kind="approve"
      icon="check"
      label={t("Confirm as completed")}
      busy={complete.pending}
      onPress={() => complete.run({ id })}
    />
  );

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
        nextVisit && t("next visit {{day}}", { day: dayOf(nextVisit, zone) }),
      )}
      actions={role !== "student" && <CaseMenu detail={detail} />}
      footer={role === "student" ? studentFooter : staffFooter}
    >
      <Words>
        <Words size="strong">{t("Chief complaint")}</Words>{" "}
        {detail.chiefComplaint}
      </Words>
      {detail.status === "transferred" ? (
        <Callout
          kind="warning"
          text={[
            t("Handed to {{studentName}}, who has yet to confirm.", {
              studentName,
            }),
            statusNote,
          ]
            .filter(Boolean)
            .join("\n\n")}
        >
          {role !== "preceptor" && (
            <ActionButton
              label={t("Confirm the handover")}
              busy={accept.pending}
              onPress={() => accept.run({ id })}
            />
          )}
        </Callout>
      ) : statusNote ? (
        <Callout
          text={t(
            detail.status === "closed"
              ? "Closed: {{name}}"
              : "Handover note: {{name}}",
            { name: statusNote },
          )}
        />
      ) : null}
      {waiting.length > 0 && (
        <Section title={t("Waiting for your signature")}>
          {waiting.map((entry) => (
            <EntryCard key={entry.id} entry={entry} titled />
          ))}
        </Section>
      )}
      <Columns least={340}>
        <TreatmentPlan detail={detail} />
        <>
          <RowGroup title={t("Procedure log")}>
            {procedureEntries.map((entry) => (
              <EntryRow key={entry.id} entry={entry} />
            ))}
            {procedureEntries.length === 0 && (
              <Row
                icon="clipboardTextOutline"
                title={t("Nothing logged yet")}
              />
            )}
          </RowGroup>
          <RowGroup title={t("Visits")}>
            {detail.visits.map((booking) => (
              <BookingRow key={booking.id} booking={booking} />
            ))}
          </RowGroup>
        </>
      </Columns>
    </Pane>
  );
}

export default function CaseDetail({
  params: { id },
}: ScreenProps<"Case">): ReactElement {
  return (
    <LoadedPane title={t("Case")} reading={useRead("getCase", { id })}>
      {(detail) => <Shown detail={detail} />}
    </LoadedPane>
  );
}
