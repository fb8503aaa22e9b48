import { DAY_MS } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Services } from "../../config/services";
import { sweepLoosePhotos } from "../../controllers/attachments/loosePhotos";
import { tendAllBookings } from "../../controllers/bookings/tendBookings";
import { loggable } from "../loggable";
import { at } from "../sql/fragments";
import type { SCHEDULED_QUEUES } from "./jobQueue";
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
  "sweep-photos": { cron: "25 * * * *", run: sweepLoosePhotos },
  "tidy-embedded": { cron: "20 * * * *", run: tidyEmbedded },
} satisfies Record<(typeof SCHEDULED_QUEUES)[number], unknown>;

/** However many processes call this, each job runs in one of them. */
export async function startScheduledJobs(services: Services): Promise<void> {
  const { jobs, log } = services;
  for (const [name, { cron, run }] of Object.entries(SCHEDULED_JOBS)) {
    await jobs.schedule(name, cron);
    await jobs.work(name, { pollingIntervalSeconds: 10 }, ([job]) =>
      run(services).then(
        () => log.info({ job: name, jobId: job?.id }, "job done"),
        (error: unknown) =>
          log.error({ ...loggable(error), job: name }, "job failed"),
      ),
    );
  }
}
