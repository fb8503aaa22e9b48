/** A fault that whoever runs the command can fix. It is printed without a stack. */
export class OperatorError extends Error {}

/** The innermost cause's words. A connection tried at several addresses has none but its code. */
export function reasonFor(error: unknown): string {
  const { cause, message, code } = error as NodeJS.ErrnoException;
  return cause ? reasonFor(cause) : message || String(code);
}
