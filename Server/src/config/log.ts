import { destination, type Logger, pino, stdTimeFunctions } from "pino";
import { loggable } from "../utils/loggable";
import type { Settings } from "./settings";

const BACKLOG_BYTES = 1_000_000;

const stdout = destination({ sync: true, maxLength: BACKLOG_BYTES });
// A log on a full disk loses lines. It must not also end the process.
stdout.on("error", () => undefined);

/** One JSON object to a line. */
export function openLog({ logLevel }: Settings): Logger {
  return pino(
    {
      level: logLevel,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      // Fastify and its plugins log whole requests, errors and addresses under these names.
      serializers: {
        err: loggable,
        req: () => undefined,
        res: () => undefined,
        path: () => undefined,
      },
    },
    stdout,
  );
}
