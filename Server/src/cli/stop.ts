import type { FastifyInstance } from "fastify";
import type { Services } from "../config/services";
import { loggable } from "../utils/loggable";

const LAST_REQUESTS_MS = 10_000;
const GIVE_UP_MS = 25_000;
const IDLE_CHECK_MS = 100;

async function stop(app: FastifyInstance, services: Services): Promise<never> {
  const { log } = services;
  log.info("stopping");
  // A connection that was busy at the signal would otherwise be kept alive after its reply.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  setTimeout(() => app.server.closeAllConnections(), LAST_REQUESTS_MS);
  setTimeout(() => {
    log.error("gave up waiting to stop cleanly");
    process.exit(1);
  }, GIVE_UP_MS);
  try {
    await app.close();
    await services.close();
  } catch (error) {
    log.error(loggable(error), "did not stop cleanly");
    process.exit(1);
  }
  process.exit(0);
}

/** Takes no new connections, finishes the requests and jobs in hand, and closes the database. */
export function stopOnSignal(app: FastifyInstance, services: Services): void {
  let stopping: Promise<never> | undefined;
  // Ctrl+C under npm arrives twice: from the terminal, and passed on by npm.
  for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, () => void (stopping ??= stop(app, services)));
}
