import { setTimeout as delay } from "node:timers/promises";
import type { FastifyInstance } from "fastify";
import type { Services } from "../config/services";
import { Problem } from "../utils/problem";

const DATABASE_WAIT_MS = 3000;

/**
 * /health says that the process needs no restart, and /ready that it can take requests.
 * Mail and photos are left out, since the clinic goes on without them.
 */
export function registerHealth(
  app: FastifyInstance,
  { driver }: Services,
): void {
  let stopping = false;
  app.addHook("preClose", async () => void (stopping = true));

  app.get("/health", () => ({ status: "ok" }));
  app.get("/ready", async () => {
    if (stopping) throw new Problem(503, "stopping", "The server is stopping.");
    const answers = await Promise.race([
      driver.query("select 1", []).then(
        () => true,
        () => false,
      ),
      delay(DATABASE_WAIT_MS, false, { ref: false }),
    ]);
    if (!answers)
      throw new Problem(503, "unavailable", "The database does not answer.");
    return { status: "ok" };
  });
}
