import type { Writable } from "node:stream";
import { fieldErrors } from "@chairtime/contract";
import type { z } from "zod";
import type { Services } from "../config/services";
import { OperatorError } from "../utils/operatorError";

/** Where an operation runs: in the command's own process, or in the server that holds the embedded database. */
export interface Site extends Pick<Services, "settings" | "driver"> {
  /** Migrates the database, if that is still to do. */
  services(): Promise<Services>;
}

/** Returns what to tell the operator. */
export type Operation = (
  site: Site,
  options: unknown,
  output: Writable,
) => Promise<string>;

export function parseOptions<Options>(
  schema: z.ZodType<Options>,
  given: unknown,
): Options {
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  const flag = (field: string): string =>
    `--${field.replace(/[A-Z]/g, "-$&").toLowerCase()}`;
  throw new OperatorError(
    Object.entries(fieldErrors(parsed.error.issues))
      .map(([field, message]) => `${flag(field)}: ${message}`)
      .join("\n"),
  );
}
