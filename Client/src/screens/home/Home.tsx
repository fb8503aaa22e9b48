import {
  formatDay,
  type Home as HomeData,
  schoolDay,
} from "@chairtime/contract";
import type { ReactElement } from "react";
import BookingRow from "../../components/booking/BookingRow";
import SessionRow from "../../components/calendar/SessionRow";
import LinkRow from "../../components/cards/LinkRow";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import StatusChip from "../../components/cards/StatusChip";
import EntryRow from "../../components/entries/EntryRow";
import Columns from "../../components/layout/Columns";
import Page from "../../components/layout/Page";
import Section from "../../components/layout/Section";
import CompetencyChart from "../../components/progress/CompetencyChart";
import Loaded from "../../components/states/Loaded";
import Words from "../../components/text/Words";
import { useViewer } from "../../provider/viewer";
import { useRead } from "../../services/api/reads";
import { useNow } from "../../services/clock";
import { whenOf } from "../../services/wording";
import { t } from "../../translations/i18n";
import CaseRow from "../cases/CaseRow";
import NoticeRow from "../notices/NoticeRow";

const ROWS = 5;
const NOTICE_ROWS = 3;

function Groups({
  home: {
    today,
    requests,
    entries,
    cases,
    upcoming,
    waitlist,
    notices,
    progress,
  },
}: {
  home: HomeData;
}): ReactElement {
  const { role, zone } = useViewer();
  const isStudent = role === "student";
  const tally = ({ count }: { count: number }): string => String(count);
  const entriesTitle = {
    student: t("Returned to you"),
    preceptor: t("Entries to sign"),
    admin: t("Entries with no supervisor"),
  }[role];

  return (
    <Columns least={330}>
      <>
        <RowGroup title={t("Today")}>
          {today.map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
          {today.length === 0 && (
            <Row icon="calendarBlankOutline" title={t("No sessions today")} />
          )}
        </RowGroup>
        <RowGroup title={entriesTitle} aside={tally(entries)}>
          {entries.items.slice(0, isStudent ? undefined : ROWS).map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
          {!isStudent && entries.count > ROWS && (
            <LinkRow
              title={t("All entries to review")}
              to={{ name: "EntriesToReview" }}
            />
          )}
        </RowGroup>
        <RowGroup
          title={isStudent ? t("Handed to you") : t("Cases to confirm")}
          aside={tally(cases)}
        >
          {cases.items.slice(0, ROWS).map((each) => (
            <CaseRow key={each.id} summary={each} />
          ))}
        </RowGroup>
      </>
      <>
        <RowGroup
          title={isStudent ? t("Waiting for an answer") : t("Chair requests")}
          aside={String(requests.count + waitlist.length)}
        >
          {requests.items.slice(0, ROWS).map((booking) => (
            <BookingRow key={booking.id} booking={booking} />
          ))}
          {requests.count > ROWS && (
            <LinkRow title={t("All requests")} to={{ name: "Requests" }} />
          )}
          {waitlist.map((place) => (
            <LinkRow
              key={place.id}
              title={whenOf(place, zone)}
              subtitle={place.clinicName}
              trailing={
                <StatusChip
                  status="waitlisted"
                  label={t("Waitlist · no. {{waitlistPosition}}", {
                    waitlistPosition: place.position,
                  })}
                />
              }
              to={{ name: "Session", params: { id: place.sessionId } }}
            />
          ))}
        </RowGroup>
        {isStudent && (
          <RowGroup title={t("Coming up")}>
            {upcoming.items.slice(0, ROWS).map((booking) => (
              <BookingRow key={booking.id} booking={booking} />
            ))}
            <LinkRow
              icon="calendarSearch"
              title={t("Find a free chair")}
              to={{ name: "OpenSlots" }}
            />
          </RowGroup>
        )}
        <RowGroup
          title={t("Notices")}
          aside={
            notices.count > 0
              ? t("{{unread}} unread", { unread: notices.count })
              : undefined
          }
        >
          {notices.items.slice(0, NOTICE_ROWS).map((notice) => (
            <NoticeRow key={notice.id} notice={notice} />
          ))}
          <LinkRow title={t("All notices")} to={{ name: "Notices" }} />
        </RowGroup>
      </>
      {isStudent && (
        <Section title={t("Progress")}>
          <CompetencyChart items={progress} />
        </Section>
      )}
    </Columns>
  );
}

export default function Home(): ReactElement {
  const [{ user, zone }, now] = [useViewer(), useNow()];
  return (
    <Page
      title={t("Home")}
      actions={
        <Words
          size="small"
          tone="muted"
          className="shrink text-right"
        >{`${user.fullName}\n${formatDay(schoolDay(now, zone), "EEEE, MMMM d")}`}</Words>
      }
    >
      <Loaded reading={useRead("getHome", {}, { polled: true })}>
        {(home) => <Groups home={home} />}
      </Loaded>
    </Page>
  );
}
