import type { Db } from "../../config/database";
import type { Services } from "../../config/services";
import { MAIL_QUEUE } from "../scheduler/jobQueue";

/** An account, a user, a notice or a deletion request. The address, the text and any token are made when the mail is sent. */
export interface MailJob {
  kind: "magicLink" | "invitation" | "notice" | "emailChange" | "farewell";
  id: string;
}

export async function queueMail(
  { jobs }: Services,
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
  // Someone is watching their inbox for a sign-in link, so it overtakes a batch of notices.
  await jobs.insert(
    mail.map((data) => ({
      name: MAIL_QUEUE,
      data,
      priority: data.kind === "magicLink" ? 1 : 0,
    })),
    { db: { executeSql } },
  );
}
