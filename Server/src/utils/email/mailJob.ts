import type { Db } from "../../config/database";
import type { Services } from "../../config/services";
import { MAIL_QUEUE } from "../scheduler/jobQueue";

/** An account, a user, a notice or a deletion request. The address, the text and any token are made when the mail is sent. */
export interface MailJob {
  kind: "magicLink" | "invitation" | "notice" | "emailChange" | "farewell";
  id: string;
}

/** Each minute for three days: an outage may last a weekend, and mail should flow as soon as it ends. */
const RETRY_SECONDS = 60;
const RETRIES = 3 * 24 * 60;
/** After this long, a mail that a crashed process was sending goes back to the queue. */
const HELD_SECONDS = 60;
/** Someone is watching their inbox for it, so it overtakes a batch of notices. Nobody watches for long. */
const SIGN_IN_LINK = { priority: 1, retryLimit: 15 };

export async function queueMail(
  { jobs }: Pick<Services, "jobs">,
  { connection }: Db,
  mail: MailJob[],
): Promise<void> {
  if (mail.length === 0) return;
  const executeSql = async (
    text: string,
    values: unknown[],
  ): Promise<{ rows: unknown[] }> => ({
    rows: await connection.query(text, values),
  });
  await jobs.insert(
    mail.map((data) => ({
      name: MAIL_QUEUE,
      data,
      retryDelay: RETRY_SECONDS,
      retryLimit: RETRIES,
      expireInSeconds: HELD_SECONDS,
      ...(data.kind === "magicLink" && SIGN_IN_LINK),
    })),
    { db: { executeSql } },
  );
}
