import { takeWantedScreen } from "../../services/links/wantedScreen";
import { beginSignIn, useSignIn } from "../../services/signIn";
import { signOut } from "../../services/signOut";

/** Ends the sign-in that a mailed link may have found on the device. Returns the link that the user set out to open. */
export async function enter(
  ...signIn: Parameters<typeof beginSignIn>
): Promise<string | null> {
  if (useSignIn.getState().token) await signOut();
  const wanted = await takeWantedScreen();
  await beginSignIn(...signIn);
  return wanted;
}
