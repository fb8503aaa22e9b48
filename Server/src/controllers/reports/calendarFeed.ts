import {
  type Booking,
  DAY_MS,
  type Input,
  isLive,
  type Role,
  type Session,
} from "@chairtime/contract";
import { eq, sql } from "drizzle-orm";
import { ICalEventStatus } from "ical-generator";
import type { Services } from "../../config/services";
import type { Viewer, Write } from "../../context";
import { calendarFeeds } from "../../models";
import { coversAfter } from "../../policies/supervision";
import { calendarText } from "../../utils/calendarText";
import { found } from "../../utils/problem";
import { fingerprint, newToken } from "../../utils/secrets";
import { at, live } from "../../utils/sql/fragments";

const PAST_DAYS_SHOWN = 30;

export async function getCalendarFeed({
  db,
  actor,
}: Viewer): Promise<{ createdAt: string | null }> {
  const [feed] = await db
    .select({ createdAt: calendarFeeds.createdAt })
    .from(calendarFeeds)
    .where(eq(calendarFeeds.userId, actor.id));
  return { createdAt: feed?.createdAt.toISOString() ?? null };
}

export async function createCalendarFeed(
  { db, actor, school, now }: Write,
  publicUrl: string,
): Promise<{ url: string }> {
  const token = newToken();
  const fresh = { tokenHash: fingerprint(token), createdAt: now };
  await db
    .insert(calendarFeeds)
    .values({ userId: actor.id, schoolId: school.id, ...fresh })
    .onConflictDoUpdate({ target: calendarFeeds.userId, set: fresh });
  return { url: `${publicUrl}/calendar.ics?token=${token}` };
}

export async function revokeCalendarFeed({ db, actor }: Write): Promise<void> {
  await db.delete(calendarFeeds).where(eq(calendarFeeds.userId, actor.id));
}

interface Occurrence extends Pick<Session, "id" | "status" | "clinicName"> {
  start: Date;
  end: Date;
  location: string;
  sequence: number;
  booking: Pick<Booking, "status" | "chairNumber"> | null;
}

function statusOf({ status, booking }: Occurrence): ICalEventStatus {
  if (status === "cancelled" || (booking && !isLive(booking)))
    return ICalEventStatus.CANCELLED;
  return booking?.status === "requested"
    ? ICalEventStatus.TENTATIVE
    : ICalEventStatus.CONFIRMED;
}

/** One event per session and user, whose sequence rises with every change to the session or to the user's bookings in it. */
export async function readCalendar(
  { db, clock, settings }: Services,
  { query }: Input<"readCalendar">,
): Promise<string> {
  const owner = found(
    await db.rows<{
      id: string;
      role: Role;
      schoolId: string;
      schoolName: string;
    }>(sql`
      select users.id, users.role, schools.id as "schoolId", schools.name as "schoolName"
      from calendar_feeds join users on users.id = user_id join schools on schools.id = users.school_id
      where token_hash = ${fingerprint(query.token)} and users.active and (${settings.allowsSample} or not schools.is_sample)`),
  );
  const earliest = new Date(clock().getTime() - PAST_DAYS_SHOWN * DAY_MS);
  const since = at(earliest);
  const attended = {
    student: sql`own.session_id is not null`,
    preceptor: coversAfter(earliest, owner.id, "sessions.id"),
    admin: sql`true`,
  }[owner.role];
  const occurrences = await db.rows<Occurrence>(sql`
    select sessions.id, sessions.status, starts_at as start, ends_at as end, clinics.name as "clinicName", clinics.location,
      sessions.version + coalesce(own.changes, 0) as sequence, own.booking
    from sessions join clinics on clinics.id = sessions.clinic_id left join (
      select session_id, sum(version) as changes,
        (array_agg(json_build_object('status', status, 'chairNumber', chair_number) order by ${live()} desc))[1] as booking
      from bookings where student_id = ${owner.id} and starts_at > ${since} group by 1
    ) own on own.session_id = sessions.id
    where sessions.school_id = ${owner.schoolId} and starts_at > ${since} and ${attended} order by starts_at`);

  const heading = {
    name: `Chairtime: ${owner.schoolName}`,
    prodId: "//Chairtime//Schedule//EN",
    ttl: 3600,
  };
  const events = occurrences.map((occurrence) => {
    const { id, start, end, sequence, clinicName, location, booking } =
      occurrence;
    const summary = booking
      ? `${clinicName}, chair ${booking.chairNumber}${booking.status === "requested" ? " (requested)" : ""}`
      : clinicName;
    return {
      id: `${id}.${owner.id}@chairtime`,
      start,
      end,
      sequence,
      summary,
      stamp: clock(),
      location: location || null,
      status: statusOf(occurrence),
      url: `${settings.publicUrl}/app/sessions/${id}`,
    };
  });
  return calendarText(heading, events);
}
