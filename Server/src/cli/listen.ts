import type { AddressInfo } from "node:net";
import type { FastifyInstance } from "fastify";
import { buildApp } from "../app";
import type { Services } from "../config/services";
import { mailFolder } from "../utils/email/mailer";
import { OperatorError } from "../utils/operatorError";
import {
  startMailWorker,
  startScheduledJobs,
} from "../utils/scheduler/startJobs";

const LAST_REQUESTS_MS = 5000;

/** Serves until the process is told to stop. */
export async function listen(
  services: Services,
  {
    extend,
    footer,
  }: { extend?: (app: FastifyInstance) => Promise<void>; footer?: string } = {},
): Promise<void> {
  const { settings } = services;
  const app = await buildApp(services, extend);
  await app
    .listen({ host: settings.host, port: settings.port })
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === "EADDRINUSE"
        ? new OperatorError(
            `Port ${settings.port} is in use. Stop the other program, or set PORT.`,
          )
        : error;
    });
  // Port 0 asks the system for a free one.
  settings.publicUrl = settings.publicUrl.replace(
    /:0$/,
    `:${(app.server.address() as AddressInfo).port}`,
  );
  await startMailWorker(services);
  await startScheduledJobs(services);

  let stopping: Promise<never> | undefined;
  const stop = async (): Promise<never> => {
    setTimeout(() => app.server.closeAllConnections(), LAST_REQUESTS_MS);
    await app.close();
    await services.close();
    process.exit(0);
  };
  // Ctrl+C under npm arrives twice: from the terminal, and passed on by npm.
  for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, () => void (stopping ??= stop()));

  const mail = settings.smtp
    ? undefined
    : `SMTP_URL is not set, so mail is written to ${mailFolder(settings)}`;
  console.log(
    [mail, `Chairtime is running at ${settings.publicUrl}/app/`, footer]
      .filter(Boolean)
      .join("\n\n"),
  );
}
