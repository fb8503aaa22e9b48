import type { SignIn } from "@chairtime/contract";
import { create } from "zustand";
import { dismissAnnouncement } from "./announcements";
import { queryClient } from "./api/queryClient";
import { forgetLink } from "./links/incomingLink";
import { dropToken, keepToken, readToken } from "./storage/tokenVault";

interface SignInState {
  /** Undefined until the vault has been read. */
  token: string | null | undefined;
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

export async function restoreSignIn(): Promise<void> {
  // A keychain that cannot be read, as after a restore onto another phone, holds no sign-in.
  useSignIn.setState({ token: await readToken().catch(() => null) });
}

export async function beginSignIn(
  { token, user, school }: SignIn,
  {
    ownDevice,
    offerPassword = false,
  }: { ownDevice: boolean; offerPassword?: boolean },
): Promise<void> {
  await keepToken(token, ownDevice);
  queryClient.clear();
  if (user) queryClient.setQueryData(["getMe", {}], user);
  if (school) queryClient.setQueryData(["getSchool", {}], school);
  useSignIn.setState({ token, expired: false, offerPassword });
}

/** Leaves nothing for the next user of the device: not the cache, and not the open screen's address. */
export async function endSignIn({ expired = false } = {}): Promise<void> {
  useSignIn.setState({ token: null, expired, offerPassword: false });
  queryClient.clear();
  dismissAnnouncement();
  forgetLink();
  await dropToken();
}
