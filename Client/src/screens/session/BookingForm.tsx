import {
  caseBookingRefusal,
  type CaseSummary,
  cutoffOf,
  formatMoment,
  freeSlots,
  isInsideCutoff,
  lowestFreeChair,
  seatRefusal,
  type SessionDetail,
} from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import CaseFields from "../../components/booking/CaseFields";
import ChairMap from "../../components/booking/ChairMap";
import ActionButton from "../../components/buttons/ActionButton";
import DiscardGuard from "../../components/forms/DiscardGuard";
import SubmitBar from "../../components/forms/SubmitBar";
import TextField from "../../components/forms/TextField";
import { useApiForm } from "../../components/forms/useApiForm";
import Section from "../../components/layout/Section";
import Callout from "../../components/states/Callout";
import Words from "../../components/text/Words";
import { useOccasion } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import { announce } from "../../services/announcements";
import { useAction } from "../../services/api/useAction";
import { t } from "../../translations/i18n";
import { endingOf } from "./endingOf";
import SessionPane from "./SessionPane";

/** One form for a chair and for the waitlist, so that a lost race keeps what the student chose. */
export default function BookingForm({
  session,
  cases,
  caseId,
}: {
  session: SessionDetail;
  cases: CaseSummary[];
  caseId?: string;
}): ReactElement {
  const [occasion, { open }] = [useOccasion(), usePanes()];
  const leave = useAction("leaveWaitlist", t("You left the waitlist"));
  const [tapped, setTapped] = useState<number>();
  const [place] = session.waitlist;
  const bookable = cases.filter((each) => !caseBookingRefusal(each));
  const finished = cases.some(
    ({ id, stepCount, openSteps }) =>
      id === caseId && stepCount > 0 && openSteps.length === 0,
  );
  const free =
    lowestFreeChair(session.chairCount, session.takenChairs) === null
      ? 0
      : freeSlots(session);
  const chair =
    free > 0 && tapped && !session.takenChairs.includes(tapped)
      ? tapped
      : undefined;

  const form = useApiForm({
    endpoint: free > 0 ? "requestBooking" : "joinWaitlist",
    defaults: {
      caseId:
        (finished ? undefined : caseId) ??
        place?.caseId ??
        (bookable.length === 1 ? (bookable[0]?.id ?? "") : ""),
      planStepIds: [] as string[],
      note: "",
    },
    toCall: (values) => ({
      body: { ...values, sessionId: session.id, chairNumber: chair },
    }),
    onSaved: (made) =>
      announce(
        "position" in made
          ? t("You are on the waitlist")
          : made.status === "approved"
            ? t("Chair booked")
            : t("Request sent"),
      ),
  });

  const reason =
    (session.standing &&
      seatRefusal(session, session.standing, occasion)?.detail) ??
    (bookable.length === 0
      ? t("You have no open case to book. Ask your administrator for one.")
      : undefined);
  const waiting = place && free === 0;
  const ended = [...session.bookings]
    .sort((one, other) => one.createdAt.localeCompare(other.createdAt))
    .at(-1);
  const cutoff = isInsideCutoff(session.start, occasion)
    ? t("The cutoff has passed, so you could not cancel this yourself.")
    : t("You can cancel until {{moment}}.", {
        moment: formatMoment(
          cutoffOf(session.start, occasion.school),
          occasion.school.timezone,
        ),
      });

  const footer =
    session.status === "cancelled" ? (
      <ActionButton
        icon="calendarSearch"
        label={t("Find another chair")}
        onPress={() =>
          open({
            name: "OpenSlots",
            params: {
              caseId: bookable.find(({ id }) => id === ended?.caseId)?.id,
            },
          })
        }
      />
    ) : (
      <>
        {!reason && free > 0 && !form.failure && (
          <Words size="small" tone="muted">
            {cutoff}
          </Words>
        )}
        {!waiting && (
          <SubmitBar
            form={form}
            reason={reason}
            label={
              free === 0
                ? t("Join the waitlist")
                : chair
                  ? t("Request chair {{chair}}", { chair })
                  : t("Request next free chair")
            }
          />
        )}
        {place && (
          <ActionButton
            kind="outline"
            label={t("Leave the waitlist")}
            busy={leave.pending}
            needsServer
            onPress={() => leave.run({ id: place.id })}
          />
        )}
        {free === 0 && !reason && (
          <ActionButton
            kind="link"
            label={t("See what is still free")}
            onPress={() =>
              open({
                name: "OpenSlots",
                params: { caseId: form.getValues("caseId") || undefined },
              })
            }
          />
        )}
      </>
    );

  return (
    <SessionPane session={session} footer={footer}>
      {ended && <Callout kind="warning" text={endingOf(ended)} />}
      {place && (
        <Callout
          text={
            isInsideCutoff(session.start, occasion)
              ? t("waitlistInsideCutoff", { position: place.position })
              : t("waitlistBeforeCutoff", { position: place.position })
          }
        />
      )}
      {session.status === "scheduled" && (
        <Section
          title={t("Chair")}
          aside={t("{{free}} of {{capacity}} chairs free", {
            free,
            capacity: session.capacity,
          })}
        >
          <ChairMap
            chairCount={session.chairCount}
            taken={session.takenChairs}
            chosen={chair}
            onPick={
              reason || free === 0
                ? undefined
                : (picked) => setTapped(picked === chair ? undefined : picked)
            }
          />
        </Section>
      )}
      {!reason && !waiting && (
        <>
          <CaseFields control={form.control} cases={cases} />
          <TextField
            control={form.control}
            name="note"
            label={t("Note for the preceptor (optional)")}
            clinical
            multiline
          />
          <DiscardGuard control={form.control} field="note" />
        </>
      )}
    </SessionPane>
  );
}
