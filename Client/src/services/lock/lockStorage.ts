// A phone keeps a shared sign-in in memory alone, so there is nothing to find at the next start.
import type { LockRecord } from "./lockRecord";

const tries = new Map<string, number>();

export function wasClosed(): boolean {
  return false;
}

export function readRecord(): LockRecord | null {
  return null;
}

export function keepRecord(_record: LockRecord | null): void {}

export function readTries(id: string): number {
  return tries.get(id) ?? 0;
}

export function keepTries(id: string, count: number): void {
  tries.set(id, count);
}
