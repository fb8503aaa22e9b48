import type { Notice } from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import { NOTICE_KINDS, type NoticeWording } from "./noticeKinds";
import { noticePolicy } from "../policies/records";
import { clinicNameOf, nameOf } from "../utils/sql/fragments";
import { jsonObject } from "../utils/sql/json";
import { caseCodeOf } from "./bookings";
import type { View } from "./view";

const PLACEHOLDERS = [
  "actor",
  "session",
  "case",
  "count",
  "lastDay",
  "closed",
  "colleague",
  "formerSession",
];

const LINKS: Record<NoticeWording["opens"], string> = {
  session: "'/sessions/' || notices.session_id",
  case: "'/cases/' || notices.case_id",
  cases: "'/cases'",
  evaluation: "'/evaluations/' || notices.subject_id",
  portfolioEntry: "'/portfolio/' || notices.subject_id",
  deletions: "'/deletion-requests'",
  person: "'/people/' || notices.subject_id",
  profile: "'/profile'",
  entry: "'/entries/' || notices.subject_id",
};

/** A closure that was since removed has no name left. */
const CLOSED = sql.raw(
  "coalesce((select 'Closed for ' || name from closures where id = notices.subject_id), 'Closed')",
);

function byKind(choose: (wording: NoticeWording) => string): string {
  const branches = Object.entries<NoticeWording>(NOTICE_KINDS).map(
    ([kind, wording]) => `when '${kind}' then ${choose(wording)}`,
  );
  return `case notices.kind ${branches.join(" ")} end`;
}

/** A wording as a literal for PostgreSQL's format(). */
function pattern(text: string): string {
  return `'${text.replaceAll("'", "''").replace(/\{(\w+)\}/g, (_, name: string) => `%${PLACEHOLDERS.indexOf(name) + 1}$s`)}'`;
}

const PATTERN = sql.raw(
  `case notices.count when 1 then ${byKind(({ text }) => pattern(text))} else ${byKind(({ many }) => pattern(many))} end`,
);
const LINK = byKind(({ opens }) => LINKS[opens]);

export function noticeJson(zone: SQL): SQL {
  const session = (idColumn: string): SQL => sql`(
    select ${sql.raw(clinicNameOf("about.clinic_id"))} || to_char(about.starts_at at time zone ${zone}, ', Dy, Mon FMDD, FMHH12:MI AM')
    from sessions about where about.id = ${sql.raw(idColumn)})`;
  const lastDay = sql`(
    select to_char(starts_at at time zone ${zone}, 'Dy, Mon FMDD') from sessions where id = notices.last_session_id)`;
  return jsonObject<Notice>({
    id: "notices.id",
    userId: "notices.user_id",
    text: sql`format(${PATTERN}, ${sql.raw(nameOf("notices.actor_id"))}, ${session("notices.session_id")}, ${sql.raw(caseCodeOf("notices.case_id"))}, notices.count, ${lastDay}, ${CLOSED}, ${sql.raw(nameOf("notices.subject_id"))}, ${session("notices.subject_id")})`,
    link: LINK,
    read: "notices.read",
    createdAt: "notices.created_at",
  });
}

export const noticeView: View<Notice> = {
  policy: noticePolicy,
  json: ({ school }) => noticeJson(sql`${school.timezone}`),
};
