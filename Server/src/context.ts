import type { Role, School } from "@chairtime/contract";
import type { Db } from "./config/database";
import type { NoticeDraft } from "./views/noticeKinds";
import type { MailJob } from "./utils/email/mailJob";

export interface Actor {
  id: string;
  role: Role;
}

/** Who is looking at which school, and when. */
export interface Viewer {
  db: Db;
  now: Date;
  school: School;
  actor: Actor;
}

/** One transaction in one school. Scheduled jobs have no actor. */
export interface Work extends Omit<Viewer, "actor"> {
  actor?: Actor;
  /** Stored with the change, or not at all. */
  notices: NoticeDraft[];
  mail: MailJob[];
  /** Each runs once, after the controller and before the commit. */
  finishers: Set<(work: Work) => Promise<void>>;
}

export interface Write extends Work {
  actor: Actor;
}
