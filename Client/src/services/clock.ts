import { schoolDay } from "@chairtime/contract";
import { create } from "zustand";

const TICK_MS = 20_000;
const NOTICEABLE_SKEW_MS = 5000;

let skew = 0;

/** The server's time, since cutoffs go by its clock and a tablet's may be wrong. */
export function serverNow(): number {
  return Date.now() + skew;
}

const useClock = create(() => ({ now: serverNow() }));

function tick(): void {
  useClock.setState({ now: serverNow() });
}

export function startClock(): () => void {
  const timer = setInterval(tick, TICK_MS);
  return () => clearInterval(timer);
}

export function noteServerDate(header: unknown): void {
  const measured = Date.parse(String(header)) - Date.now();
  if (!(Math.abs(measured - skew) > NOTICEABLE_SKEW_MS)) return;
  skew = measured;
  tick();
}

export function useNow(): number {
  return useClock((state) => state.now);
}

/** Unlike `useNow`, it redraws its screen once a day. */
export function useDayIn(zone: string): string {
  return useClock((state) => schoolDay(state.now, zone));
}
