import { MINUTE_MS } from "@chairtime/contract";
import { randomUUID } from "expo-crypto";
import { AppState, Keyboard } from "react-native";
import { create } from "zustand";
import { serverNow } from "../clock";
import { endSignIn, useSignIn } from "../signIn";
import { signOut } from "../signOut";
import { onAnyInput } from "./inputEvents";
import type { LockRecord } from "./lockRecord";
import { keepRecord, readRecord, wasClosed } from "./lockStorage";

const IDLE_MS = 15 * MINUTE_MS;
const CHECK_EVERY_MS = 1000;

interface LockState {
  /** Null on a device of one's own, and while nobody is signed in. */
  record: LockRecord | null;
  /** The app started locked and has not been opened since, so nothing need be loaded yet. */
  unopened: boolean;
  /** The app is out of sight, where the system takes a picture of it for its switcher. */
  away: boolean;
  pinDeclined: boolean;
  /** The last sign-in ended on too many wrong tries. */
  lockedOut: boolean;
}

export const useLock = create<LockState>(() => ({
  record: null,
  unopened: false,
  away: false,
  pinDeclined: false,
  lockedOut: false,
}));

export function useLocked(): boolean {
  return useLock(({ record }) => record?.locked ?? false);
}

export function useSharedDevice(): boolean {
  return useLock(({ record }) => record !== null);
}

function setRecord(record: LockRecord | null): void {
  useLock.setState({ record });
  keepRecord(record);
}

export function changeRecord(changes: Partial<LockRecord>): void {
  const { record } = useLock.getState();
  if (record) setRecord({ ...record, ...changes });
}

export function lockNow(): void {
  Keyboard.dismiss();
  changeRecord({ locked: true });
}

/** Goes by the clock rather than by a timer, which stands still while the device sleeps. */
function checkTime(): void {
  const { record } = useLock.getState();
  if (!record) return;
  const idle = Date.now() - record.activeAt;
  if (Date.now() >= record.endsAt) void endSignIn({ expired: true });
  // A clock that was set back says nothing of how long the device lay idle.
  else if (!record.locked && (idle >= IDLE_MS || idle < -MINUTE_MS)) lockNow();
}

/** The touch that wakes a device after the limit locks it, and does not count as use. */
export function noteActivity(): void {
  checkTime();
  const { record } = useLock.getState();
  if (
    record &&
    !record.locked &&
    Date.now() - record.activeAt >= CHECK_EVERY_MS
  )
    changeRecord({ activeAt: Date.now() });
}

function followSignIn(restored: boolean): void {
  const { signedIn } = useSignIn.getState();
  if (signedIn) useLock.setState(useLock.getInitialState());
  if (!signedIn || signedIn.ownDevice) return setRecord(null);

  setRecord(
    (restored ? readRecord() : null) ?? {
      id: randomUUID(),
      endsAt: Date.now() + Date.parse(signedIn.expiresAt) - serverNow(),
      activeAt: Date.now(),
      locked: false,
    },
  );
  if (restored && wasClosed()) {
    lockNow();
    void signOut();
  }
  checkTime();
  useLock.setState(({ record }) => ({ unopened: record?.locked ?? false }));
}

/** Must run before the sign-in is restored, so that a locked app never draws a frame unlocked. */
export function watchLock(): () => void {
  const timer = setInterval(checkTime, CHECK_EVERY_MS);
  const app = AppState.addEventListener("change", (state) => {
    checkTime();
    useLock.setState({ away: state !== "active" });
  });
  const stops = [
    () => clearInterval(timer),
    () => app.remove(),
    onAnyInput(noteActivity),
    useSignIn.subscribe(({ token }, before) => {
      if (token !== before.token) followSignIn(before.token === undefined);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
