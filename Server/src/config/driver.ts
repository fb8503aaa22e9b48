import { OperatorError } from "../utils/operatorError";

/** The little that the product needs from either PostgreSQL client. */
export interface Connection {
  query(text: string, values: unknown[], rowMode?: "array"): Promise<unknown[]>;
  /** Where round trips cost: holds a statement back, to run just before the next query or the commit. */
  sendAhead?(
    text: string,
    values: unknown[],
    onRows?: (rows: unknown[]) => void,
  ): void;
}

export interface Driver extends Connection {
  embedded: boolean;
  /** Runs several statements that take no values. */
  script(text: string): Promise<unknown[]>;
  transaction<T>(work: (connection: Connection) => Promise<T>): Promise<T>;
  /** Hears a channel until the returned function is called. `onGap` says that some notifications may have been missed. */
  listen(
    channel: string,
    onPayload: (payload: string) => void,
    onGap: () => void,
  ): Promise<() => Promise<void>>;
  close(): Promise<void>;
}

/** The embedded database allows one process, and another has it. */
export class DatabaseInUse extends OperatorError {}

const INT8 = 20;
const DATE = 1082;

/** Makes both clients agree: counts are numbers, and dates stay text. */
export const PARSERS: Record<number, (text: string) => unknown> = {
  [INT8]: Number,
  [DATE]: String,
};
