import type { Notice } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Services } from "../../config/services";
import {
  INVITATION_DAYS,
  issueInvitation,
} from "../../controllers/auth/invitation";
import { issueMagicLink, LINK_MINUTES } from "../../controllers/auth/magicLink";
import {
  type NoticeKind,
  wordingOf,
} from "../../controllers/notices/noticeKinds";
import { noticeJson } from "../../views/notices";
import type { MailJob } from "./mailJob";

export interface Letter {
  to: string;
  subject: string;
  lead: string;
  action: string;
  link: string;
  code?: string;
  footnote?: string;
}

const MEMBER = sql.raw(
  "users join accounts on accounts.id = users.account_id join schools on schools.id = users.school_id",
);

/** Each gives nothing where the mail is no longer wanted, as for someone deactivated in the meantime. */
const COMPOSERS: Record<
  MailJob["kind"],
  (services: Services, id: string) => Promise<Letter | undefined>
> = {
  async magicLink(services, id) {
    const [account] = await services.db.rows<{ email: string }>(
      sql`select email from accounts where id = ${id}`,
    );
    if (!account) return undefined;
    return {
      to: account.email,
      subject: "Sign in to Chairtime",
      lead: `This link and code work once, for ${LINK_MINUTES} minutes.`,
      action: "Sign in",
      footnote: "If you did not ask to sign in, ignore this e-mail.",
      ...(await issueMagicLink(services, id)),
    };
  },

  async invitation(services, id) {
    const [invited] = await services.db.rows<{
      email: string;
      school: string;
    }>(sql`
      select accounts.email, schools.name as school from ${MEMBER} where users.id = ${id} and users.active and users.joined_at is null`);
    if (!invited) return undefined;
    return {
      to: invited.email,
      subject: `Join ${invited.school} on Chairtime`,
      lead: `You are invited to ${invited.school}.`,
      action: "Accept the invitation",
      link: await issueInvitation(services, services.db, id),
      footnote: `The link works for ${INVITATION_DAYS} days.`,
    };
  },

  async notice({ db, settings }, id) {
    const [row] = await db.rows<{
      email: string;
      kind: NoticeKind;
      notice: Notice;
    }>(sql`
      select accounts.email, notices.kind, ${noticeJson(sql`schools.timezone`)} as notice
      from ${MEMBER} join notices on notices.user_id = users.id where notices.id = ${id} and users.active`);
    if (!row) return undefined;
    return {
      to: row.email,
      subject: wordingOf(row.kind).mailSubject ?? "Chairtime",
      lead: `${row.notice.text}.`,
      action: "Open in Chairtime",
      link: `${settings.publicUrl}/app${row.notice.link}`,
    };
  },
};

export function composeMail(
  services: Services,
  { kind, id }: MailJob,
): Promise<Letter | undefined> {
  return COMPOSERS[kind](services, id);
}
