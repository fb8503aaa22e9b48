import { DrizzleQueryError } from "drizzle-orm";

/** PostgreSQL's class of errors about a value, whose messages quote it. */
const DATA_EXCEPTION = /^22...$/;

export function databaseCause(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** A failed query carries its values, which may be clinical text. Only the fault's kind and place are logged. */
export function loggable(error: unknown): { code?: string; stack?: string } {
  const cause = databaseCause(error) ?? {};
  const { code, stack, message } = cause as Partial<Error & { code: string }>;
  const quotesValues =
    cause instanceof SyntaxError || DATA_EXCEPTION.test(code ?? "");
  return {
    code,
    stack:
      quotesValues && message
        ? stack?.replace(message, () => message.replace(/["'].*/s, "…"))
        : (stack ?? message),
  };
}
