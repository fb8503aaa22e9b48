import { INVITATION_DAYS, type Notice } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Services } from "../../config/services";
import { issueInvitation } from "../../controllers/auth/invitation";
import { issueMagicLink, LINK_MINUTES } from "../../controllers/auth/magicLink";
import { type NoticeKind, wordingOf } from "../../views/noticeKinds";
import { noticeJson } from "../../views/notices";
import type { MailJob } from "./mailJob";
import {
  CONFIRM_HOURS,
  issueConfirmation,
} from "../../controllers/auth/changeEmail";

export interface Letter {
  to: string;
  subject: string;
  lead: string;
  action?: string;
  link?: string;
  code?: string;
  footnote?: string;
  /** The records whose deletion takes this mail's file along. Without it, the job's own. */
  about?: string[];
  afterSending?(): Promise<unknown>;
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

  async emailChange(services, id) {
    const confirmation = await issueConfirmation(services, id);
    return (
      confirmation && {
        ...confirmation,
        subject: "Confirm your new address",
        lead: "Confirm that this is your address for Chairtime.",
        action: "Confirm",
        footnote: `The link works for ${CONFIRM_HOURS} hours.`,
      }
    );
  },

  async farewell({ db }, id) {
    const [request] = await db.rows<{ to: string }>(
      sql`select farewell_to as "to" from deletion_requests where id = ${id} and farewell_to is not null`,
    );
    return (
      request && {
        ...request,
        subject: "Your data was deleted from Chairtime",
        lead: "Your name, contact details, sign-in and portfolio are gone.",
        footnote: "The school keeps its academic records under a pseudonym.",
        afterSending: () =>
          db.rows(
            sql`update deletion_requests set farewell_to = null where id = ${id}`,
          ),
      }
    );
  },

  async notice({ db, settings }, id) {
    const [row] = await db.rows<{
      email: string;
      kind: NoticeKind;
      actorId: string | null;
      subjectId: string | null;
      notice: Notice;
    }>(sql`
      select accounts.email, notices.kind, notices.actor_id as "actorId", notices.subject_id as "subjectId", ${noticeJson(sql`schools.timezone`)} as notice
      from ${MEMBER} join notices on notices.user_id = users.id where notices.id = ${id} and users.active`);
    if (!row) return undefined;
    return {
      to: row.email,
      subject: wordingOf(row.kind).mailSubject ?? "Chairtime",
      lead: `${row.notice.text}.`,
      about: [row.notice.userId, row.actorId, row.subjectId].filter(
        (named) => named !== null,
      ),
      action: "Open in Chairtime",
      link: `${settings.publicUrl}/app${row.notice.link}`,
    };
  },
};

export async function composeMail(
  services: Services,
  { kind, id }: MailJob,
): Promise<Letter | undefined> {
  const letter = await COMPOSERS[kind](services, id);
  return letter && { about: [id], ...letter };
}
