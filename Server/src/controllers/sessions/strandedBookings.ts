import { refusal, type Session } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { live, nameOf, overlapping } from "../../utils/sql/fragments";
import { isAway } from "../../views/seating";
import { placementRows } from "./createSession";
import type { ImpactReport } from "./impactReport";

interface Stranded {
  sessionId: string;
  student: string;
  chair: number;
  obstacle: keyof typeof OBSTACLES;
}

const OBSTACLES = {
  busy: ({ student }: { student: string }) =>
    refusal(
      "overlap",
      `${student} has another booking at the new time.`,
      "start",
    ),
  away: ({ student }: { student: string }) =>
    refusal("away", `${student} is away on the new day.`, "start"),
  noChair: ({ student, chair }: { student: string; chair: number }) =>
    refusal(
      "no_such_chair",
      `${student} has chair ${chair}, which that clinic lacks.`,
      "clinicId",
    ),
  chairTaken: ({ student, chair }: { student: string; chair: number }) =>
    refusal(
      "chair_taken",
      `${student} has chair ${chair}, which is taken there at that time.`,
      "start",
    ),
};

/** Reports each booking that could not follow its session to a new time or place. */
export async function reportStrandedBookings(
  viewer: Viewer,
  moved: Session[],
  report: ImpactReport,
): Promise<void> {
  if (moved.length === 0) return;
  const rival = sql`select from bookings other
    where other.school_id = bookings.school_id and other.session_id <> given.id and ${live("other")} and ${overlapping("other", "given")}`;
  const rows = await viewer.db.rows<Stranded>(sql`
    select * from (
      select given.id as "sessionId", ${sql.raw(nameOf("bookings.student_id"))} as student, bookings.chair_number as chair, given.starts_at,
        case
          when exists (${rival} and (other.student_id = bookings.student_id or other.case_id = bookings.case_id)) then 'busy'
          when ${isAway(sql`bookings.student_id`, sql`given.starts_at`, viewer.school.timezone)}
            and not ${isAway(sql`bookings.student_id`, sql`bookings.starts_at`, viewer.school.timezone)} then 'away'
          when bookings.chair_number > clinics.chair_count then 'noChair'
          when exists (${rival} and other.clinic_id = given.clinic_id and other.chair_number = bookings.chair_number) then 'chairTaken'
        end as obstacle
      from ${placementRows(moved)} join bookings on bookings.session_id = given.id and ${live()} join clinics on clinics.id = given.clinic_id
    ) checked where obstacle is not null order by starts_at, chair`);

  const sessions = new Map(moved.map((session) => [session.id, session]));
  for (const row of rows) {
    const session = sessions.get(row.sessionId);
    if (session) report.clash(session, OBSTACLES[row.obstacle](row));
  }
}
