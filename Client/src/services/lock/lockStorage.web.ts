import type { LockRecord } from "./lockRecord";

const RECORD = "chairtime.lock";
const LEFT_AT = "chairtime.leftAt";
const TRIES = "chairtime.tries.";
const CLOCK_SLACK_MS = 1000;

const leftAt = Number(sessionStorage.getItem(LEFT_AT) ?? Infinity);
addEventListener("pagehide", () =>
  sessionStorage.setItem(LEFT_AT, String(Date.now())),
);
addEventListener("pageshow", () => sessionStorage.removeItem(LEFT_AT));

/** A browser brings a closed tab back with its storage. A reload differs in that it begins before the old page goes. */
export function wasClosed(): boolean {
  return performance.timeOrigin > leftAt + CLOCK_SLACK_MS;
}

export function readRecord(): LockRecord | null {
  return JSON.parse(
    sessionStorage.getItem(RECORD) ?? "null",
  ) as LockRecord | null;
}

export function keepRecord(record: LockRecord | null): void {
  if (record) sessionStorage.setItem(RECORD, JSON.stringify(record));
  else sessionStorage.removeItem(RECORD);
}

/** Counted across tabs, since each duplicate of a tab would otherwise bring tries of its own. */
export function readTries(id: string): number {
  return Number(localStorage.getItem(TRIES + id));
}

export function keepTries(id: string, count: number): void {
  if (count > 0) localStorage.setItem(TRIES + id, String(count));
  else localStorage.removeItem(TRIES + id);
}
