import { DrizzleQueryError } from "drizzle-orm";

export function databaseCause(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** A failed query carries its values, which may be clinical text. Only the fault's kind and place are logged. */
export function loggable(error: unknown): { code?: string; stack?: string } {
  const { code, stack, message } = databaseCause(error) as Partial<
    Error & { code: string }
  >;
  return { code, stack: stack ?? message };
}
