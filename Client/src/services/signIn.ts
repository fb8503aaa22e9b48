import type { SignIn } from "@chairtime/contract";
import { create } from "zustand";
import { dismissAnnouncement } from "./announcements";
import { queryClient } from "./api/queryClient";
import { taggedReplies } from "./api/taggedReplies";
import { forgetLink } from "./links/incomingLink";
import { openStoredReads, wipeStoredReads } from "./offline/storedReads";
import { onOtherTabs, tellOtherTabs } from "./storage/sharing";
import { emptyVault, fillVault, readVault } from "./storage/tokenVault";

/** What the device keeps of a sign-in. The key comes and goes with the token. */
export interface KeptSignIn extends Pick<
  SignIn,
  "token" | "expiresAt" | "deviceKey"
> {
  /** Null for an account with no school. */
  userId: string | null;
  ownDevice: boolean;
}

interface SignInState {
  /** Undefined until the vault has been read. */
  token: string | null | undefined;
  signedIn?: KeptSignIn;
  /** The server ended the last sign-in, rather than its user. */
  expired: boolean;
  /** Signed in by e-mail, perhaps for want of a password. */
  offerPassword: boolean;
}

export const useSignIn = create<SignInState>(() => ({
  token: undefined,
  expired: false,
  offerPassword: false,
}));

let stopListening: (() => void) | undefined;

function forgetUser(): Promise<void> {
  stopListening?.();
  queryClient.clear();
  taggedReplies.clear();
  return wipeStoredReads();
}

function adopt(signedIn: KeptSignIn, offerPassword = false): void {
  const { token, deviceKey } = signedIn;
  if (deviceKey) openStoredReads(deviceKey);
  // Offline, no 401 would tell this tab that another has signed out.
  stopListening = onOtherTabs(`signed out ${token}`, () => void endSignIn());
  useSignIn.setState({ token, signedIn, expired: false, offerPassword });
}

export async function restoreSignIn(): Promise<void> {
  // A keychain that cannot be read, as after a restore onto another phone, holds no sign-in.
  const kept = await readVault().catch(() => null);
  if (kept) return adopt(JSON.parse(kept) as KeptSignIn);
  useSignIn.setState({ token: null });
  // A shared device's sign-in ends with the app, which leaves no moment to do this.
  await wipeStoredReads();
}

export async function beginSignIn(
  { token, expiresAt, deviceKey, user, school }: SignIn,
  { ownDevice, offerPassword }: { ownDevice: boolean; offerPassword?: boolean },
): Promise<void> {
  const signedIn = {
    token,
    expiresAt,
    deviceKey,
    ownDevice,
    userId: user?.id ?? null,
  };
  await fillVault(JSON.stringify(signedIn), ownDevice);
  void forgetUser();
  // Marked as old, so that they are read again and stored for a start offline.
  if (user) queryClient.setQueryData(["getMe", {}], user, { updatedAt: 0 });
  if (school)
    queryClient.setQueryData(["getSchool", {}], school, { updatedAt: 0 });
  adopt(signedIn, offerPassword);
}

/** Leaves nothing for the next user of the device: not the cache, and not the open screen's address. */
export async function endSignIn({ expired = false } = {}): Promise<void> {
  const { token, signedIn } = useSignIn.getState();
  tellOtherTabs(`signed out ${token}`);
  dismissAnnouncement();
  useSignIn.setState({
    token: null,
    signedIn: undefined,
    expired,
    offerPassword: false,
  });
  // On their own device, the user returns to the same screen.
  if (!(expired && signedIn?.ownDevice)) forgetLink();
  await Promise.all([forgetUser(), emptyVault()]);
}
