import {
  type Booking,
  callRefusal,
  CHECK_KINDS,
  formatClock,
  schoolClock,
  type SessionDetail,
} from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import EndVisitRow from "../../components/booking/EndVisitRow";
import OutcomeSheet from "../../components/booking/OutcomeSheet";
import ActionButton from "../../components/buttons/ActionButton";
import LinkRow from "../../components/cards/LinkRow";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import EntryRow from "../../components/entries/EntryRow";
import ButtonRow from "../../components/layout/ButtonRow";
import Section from "../../components/layout/Section";
import UploadList from "../../components/photos/UploadList";
import Callout from "../../components/states/Callout";
import News from "../../components/states/News";
import { useViewer } from "../../provider/viewer";
import { useAction } from "../../services/api/useAction";
import { useNow } from "../../services/clock";
import { dots, waitedFor } from "../../services/wording";
import { useOffline } from "../../services/offline/connection";
import { t } from "../../translations/i18n";

/** The student's side of a visit: calling for checks, logging the work, and saying how it ended. */
export default function AtTheChair({
  session,
  booking,
}: {
  session: SessionDetail;
  booking: Booking;
}): ReactElement {
  const [{ zone }, now] = [useViewer(), useNow()];
  const offline = useOffline();
  const [call, withdraw] = [
    useAction("callForCheck"),
    useAction("withdrawCall"),
  ];
  const [ending, setEnding] = useState(false);
  const { id, caseId, outcome } = booking;
  const calls = session.calls.filter(({ bookingId }) => bookingId === id);
  const waiting = calls.find(({ status }) => status === "waiting");
  const finished = calls.some(
    ({ kind, status }) => kind === "final" && status === "passed",
  );
  const endsNext = finished && !waiting && !outcome;
  const answered = calls
    .filter(({ status }) => status === "passed" || status === "not_yet")
    .reverse()
    .map((check) => ({
      ...check,
      text: `${t(`check.${check.kind}`)}: ${check.status === "passed" ? t("passed") : t("not yet")}`,
    }));

  return (
    <>
      {waiting && (
        <Callout
          kind="warning"
          text={t(
            "{{check}} called {{waited}} ago. You are no. {{position}} in line.",
            {
              check: t(`check.${waiting.kind}`),
              waited: waitedFor(waiting.createdAt, now),
              position: waiting.position ?? 1,
            },
          )}
        >
          <ActionButton
            kind="outline"
            label={t("Take the call back")}
            busy={withdraw.pending}
            needsServer
            onPress={() => withdraw.run({ id: waiting.id })}
          />
        </Callout>
      )}
      {endsNext && (
        <ActionButton
          icon="checkCircleOutline"
          label={t("End the visit")}
          needsServer
          onPress={() => setEnding(true)}
        />
      )}
      {!waiting && !callRefusal(booking, now) && (
        <Section
          title={t("Call a preceptor")}
          aside={offline ? t("Needs a connection") : undefined}
        >
          <ButtonRow>
            {CHECK_KINDS.map((kind) => (
              // Narrower than other buttons, so that the three share a row on a phone.
              <View key={kind} className="grow basis-[100px] flex-row">
                <ActionButton
                  grow
                  kind={
                    !finished &&
                    (kind === "start") ===
                      !calls.some(({ status }) => status === "passed")
                      ? "main"
                      : "outline"
                  }
                  label={t(`check.${kind}`)}
                  disabled={call.pending || offline}
                  onPress={() => call.run({ id, body: { kind } })}
                />
              </View>
            ))}
          </ButtonRow>
        </Section>
      )}
      <RowGroup>
        {answered.map((check) => (
          <Row
            key={check.id}
            icon={
              check.status === "passed" ? "checkCircleOutline" : "undoVariant"
            }
            title={check.text}
            subtitle={dots(
              check.comment && `“${check.comment}”`,
              check.answeredByName,
              check.answeredAt &&
                formatClock(schoolClock(check.answeredAt, zone)),
            )}
          />
        ))}
      </RowGroup>
      <UploadList ownerId={caseId ?? undefined} />
      <RowGroup>
        {session.entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
        {caseId ? (
          <LinkRow
            icon="clipboardTextOutline"
            title={t("Log a procedure")}
            to={{ name: "NewEntry", params: { caseId, sessionId: session.id } }}
          />
        ) : null}
        {!endsNext && (
          <EndVisitRow booking={booking} onPress={() => setEnding(true)} />
        )}
        {outcome && caseId ? (
          <LinkRow
            icon="calendarSearch"
            title={t("Book again")}
            to={{ name: "OpenSlots", params: { caseId } }}
          />
        ) : null}
      </RowGroup>
      <News lines={answered} />
      {ending && (
        <OutcomeSheet booking={booking} onClose={() => setEnding(false)} />
      )}
    </>
  );
}
