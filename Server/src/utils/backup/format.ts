import type { MailJob } from "../email/mailJob";
import type { Entry } from "./archive";

/**
 * A backup's entries, in order:
 *
 *     backup.json                    the Header
 *     photos/ID.picture, .thumbnail  each photo's two files
 *     snapshot.json                  the Snapshot
 *     records/TABLE/N.json.gz        an array of rows, each an array of its values as text
 *
 * Every later release must read this format, so a change takes a new number and keeps the old reader.
 */
export const FORMAT = 1;

export interface Header {
  format: number;
  release: string;
  migration: number;
}

export interface Snapshot {
  takenAt: string;
  /** Each table's columns, in the order of a row's values. */
  tables: Record<string, string[]>;
  sequences: Record<string, string>;
  unsentMail: MailJob[];
}

export function jsonEntry(name: string, value: Header | Snapshot): Entry {
  return { name, bytes: Buffer.from(JSON.stringify(value)) };
}

export function parseEntry<Value>({ bytes }: Entry): Value {
  return JSON.parse(new TextDecoder().decode(bytes)) as Value;
}
