import { databaseCause, loggable } from "../utils/loggable";
import { OperatorError, reasonFor } from "../utils/operatorError";
import { outageOf } from "../utils/outage";
import { Problem } from "../utils/problem";

/** What to print for a command that failed. Only a fault of the program's own gets a stack. */
export function explain(error: unknown): string {
  if (error instanceof OperatorError) return error.message;
  const { syscall, severity } = databaseCause(error) as Partial<
    NodeJS.ErrnoException & { severity: string }
  >;
  const outage = outageOf(error);
  const reason = reasonFor(error);
  if (outage === "storage_full") return `A disk is full: ${reason}`;
  if (outage)
    return `A service that Chairtime needs is not available: ${reason}`;
  if (syscall) return reason;
  if (severity) return `The database refused: ${reason}`;
  return error instanceof Problem ? reason : `${loggable(error).stack}`;
}
