import { databaseCause } from "./loggable";

export type Outage = "storage_full" | "unavailable";

/** The system's codes, and PostgreSQL's disk_full. */
const FULL = /^(ENOSPC|EDQUOT|53100)$/;
/** The network's codes, then PostgreSQL's for a lost connection, too many of them, and a stop or start. */
const AWAY =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|08...|53300|57P0.)$/;
/** node-postgres gives these no code. */
const AWAY_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error|Client was closed)/;

/** Tells a fault in what the server stands on, which passes, from a fault of its own. */
export function outageOf(error: unknown): Outage | undefined {
  const { code = "", message = "" } = databaseCause(
    error,
  ) as Partial<NodeJS.ErrnoException>;
  if (FULL.test(code)) return "storage_full";
  return AWAY.test(code) || AWAY_MESSAGES.test(message)
    ? "unavailable"
    : undefined;
}
