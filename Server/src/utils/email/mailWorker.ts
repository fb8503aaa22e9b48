import type PgBoss from "pg-boss";
import type { Services } from "../../config/services";
import { reportMailTrouble } from "../../controllers/notices/mailTrouble";
import { loggable } from "../loggable";
import { MAIL_QUEUE } from "../scheduler/jobQueue";
import { composeMail } from "./composeMail";
import { createMailer } from "./mailer";
import type { MailJob } from "./mailJob";
import { isUnknownRecipient } from "./smtp";

type Job = PgBoss.JobWithMetadata<MailJob>;

/** Mail servers commonly allow a sender no more connections than this. */
const AT_ONCE = 3;
const RETRIES_BEFORE_NOTICE = 10;

async function handleFailure(
  services: Services,
  { id, data, retryCount, retryLimit }: Job,
  error: unknown,
): Promise<void> {
  const { jobs, log } = services;
  // A mail server's refusal may quote the address, so only its codes are kept.
  const { code } = loggable(error);
  const { responseCode } = error as { responseCode?: number };
  const givenUp = isUnknownRecipient(error) || retryCount >= retryLimit;
  log.warn(
    { code, responseCode, ...data, retryCount },
    givenUp ? "mail was given up" : "mail will be tried again",
  );
  if (givenUp) {
    await reportMailTrouble(services, data, "mail_failed");
    await jobs.cancel(MAIL_QUEUE, id);
    return;
  }
  if (retryCount === RETRIES_BEFORE_NOTICE)
    await reportMailTrouble(services, data, "mail_delayed");
  await jobs.fail(MAIL_QUEUE, id, { code });
}

export async function startMailWorker(services: Services): Promise<void> {
  const { jobs } = services;
  const send = createMailer(services.settings);

  async function deliver(job: Job): Promise<void> {
    try {
      const letter = await composeMail(services, job.data);
      if (letter) await send(letter);
      await letter?.afterSending?.();
      await jobs.complete(MAIL_QUEUE, job.id);
    } catch (error) {
      await handleFailure(services, job, error);
    }
  }

  const worker: Promise<string> = jobs.work<MailJob>(
    MAIL_QUEUE,
    { batchSize: AT_ONCE, pollingIntervalSeconds: 0.5, includeMetadata: true },
    async (batch) => {
      // A new link replaces the last, so mails about one record go in turn.
      const turns = new Map<string, Promise<void>>();
      for (const job of batch) {
        const earlier = turns.get(job.data.id) ?? Promise.resolve();
        turns.set(
          job.data.id,
          earlier.then(() => deliver(job)),
        );
      }
      await Promise.all(turns.values());
      // More may wait, so the worker looks again without its pause.
      jobs.notifyWorker(await worker);
    },
  );
  await worker;
}
