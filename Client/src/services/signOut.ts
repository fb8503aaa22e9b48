import { request } from "./api/request";
import { endSignIn } from "./signIn";

/** The device forgets the token at once, whether or not the server can be told. */
export function signOut(): Promise<void> {
  request("logout", {}).catch(() => undefined);
  return endSignIn();
}
