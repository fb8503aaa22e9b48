import { DAY_MS } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Services } from "../../config/services";
import { tendAllBookings } from "../../controllers/bookings/tendBookings";
import { composeMail } from "../email/composeMail";
import { createMailer } from "../email/mailer";
import type { MailJob } from "../email/mailJob";
import { loggable } from "../loggable";
import { at } from "../sql/fragments";
import { MAIL_QUEUE, type SCHEDULED_QUEUES } from "./jobQueue";
import { purgeDeleted } from "../../controllers/privacy/purgeDeleted";

async function forgetExpired({ db, clock }: Services): Promise<void> {
  const now = clock();
  for (const table of [
    "sign_ins",
    "magic_links",
    "invitations",
    "email_changes",
    "idempotency_keys",
  ])
    await db.rows(
      sql`delete from ${sql.raw(table)} where expires_at <= ${at(now)}`,
    );
  await db.rows(
    sql`delete from attempt_counts where last_at < ${at(new Date(now.getTime() - DAY_MS))}`,
  );
}

/** The embedded database has no background processes to do this for it. */
export async function tidyEmbedded({ driver }: Services): Promise<void> {
  if (driver.embedded)
    for (const statement of ["vacuum analyze", "checkpoint"])
      await driver.script(statement);
}

export const SCHEDULED_JOBS = {
  "tend-bookings": { cron: "* * * * *", run: tendAllBookings },
  "forget-expired": { cron: "10 * * * *", run: forgetExpired },
  "purge-deleted": { cron: "15 * * * *", run: purgeDeleted },
  "tidy-embedded": { cron: "20 * * * *", run: tidyEmbedded },
} satisfies Record<(typeof SCHEDULED_QUEUES)[number], unknown>;

export async function startMailWorker(services: Services): Promise<void> {
  const { jobs, log } = services;
  const send = createMailer(services.settings);
  await jobs.work<MailJob>(
    MAIL_QUEUE,
    { batchSize: 20, pollingIntervalSeconds: 0.5 },
    async (batch) => {
      for (const { id, data } of batch) {
        try {
          const letter = await composeMail(services, data);
          if (letter) await send(letter);
          await letter?.afterSending?.();
          await jobs.complete(MAIL_QUEUE, id);
        } catch (error) {
          // A mail server's refusal may quote the address, so only its code is kept.
          const { code } = loggable(error);
          log.warn(
            { code, kind: data.kind },
            "mail was not sent and will be tried again",
          );
          await jobs.fail(MAIL_QUEUE, id, { code });
        }
      }
    },
  );
}

/** However many processes call this, each job runs in one of them. */
export async function startScheduledJobs(services: Services): Promise<void> {
  const { jobs, log } = services;
  for (const [name, { cron, run }] of Object.entries(SCHEDULED_JOBS)) {
    await jobs.schedule(name, cron);
    await jobs.work(name, { pollingIntervalSeconds: 10 }, () =>
      run(services).catch((error: unknown) =>
        log.error({ ...loggable(error), job: name }, "job failed"),
      ),
    );
  }
}
