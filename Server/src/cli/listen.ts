import type { AddressInfo } from "node:net";
import type { FastifyInstance } from "fastify";
import { buildApp } from "../app";
import { keepHeapSmall } from "../config/heap";
import type { Services } from "../config/services";
import type { Settings } from "../config/settings";
import { mailFolder } from "../utils/email/mailer";
import { startMailWorker } from "../utils/email/mailWorker";
import { checkMail } from "../utils/email/smtp";
import { loggable } from "../utils/loggable";
import { OperatorError } from "../utils/operatorError";
import { startScheduledJobs } from "../utils/scheduler/startJobs";
import { checkPhotoStore } from "../utils/storage/photoStore";
import { stopOnSignal } from "./stop";

function explainListening(
  error: NodeJS.ErrnoException,
  { host, port }: Settings,
): Error {
  if (error.code === "EADDRINUSE")
    return new OperatorError(
      `Port ${port} is in use. Stop the other program, or set PORT.`,
    );
  if (error.code === "EACCES")
    return new OperatorError(`PORT: this user may not listen on ${port}`);
  return error.syscall === "listen" || error.syscall === "getaddrinfo"
    ? new OperatorError(`HOST: ${host} is not an address of this machine`)
    : error;
}

/** Serves until the process is told to stop. */
export async function listen(
  services: Services,
  {
    extend,
    footer,
  }: { extend?: (app: FastifyInstance) => Promise<void>; footer?: string } = {},
): Promise<void> {
  keepHeapSmall();
  const { settings, log } = services;
  const app = await buildApp(services, extend);
  await checkMail(services);
  await checkPhotoStore(settings);
  await app
    .listen({ host: settings.host, port: settings.port })
    .catch((error: NodeJS.ErrnoException) => {
      throw explainListening(error, settings);
    });
  // Port 0 asks the system for a free one.
  settings.publicUrl = settings.publicUrl.replace(
    /:0$/,
    `:${(app.server.address() as AddressInfo).port}`,
  );

  // pg-boss does not await the query that closes a job, so a database outage at that moment would end the process.
  process.on("unhandledRejection", (error) =>
    log.error(loggable(error), "unhandled rejection"),
  );
  await startMailWorker(services);
  await startScheduledJobs(services);
  stopOnSignal(app, services);

  const mail = settings.smtp
    ? undefined
    : `SMTP_URL is not set, so mail is written to ${mailFolder(settings)}`;
  console.log(
    [mail, `Chairtime is running at ${settings.publicUrl}/app/`, footer]
      .filter(Boolean)
      .join("\n\n"),
  );
}
