import axios from "axios";
import { t } from "../../translations/i18n";
import { endSignIn, useSignIn } from "../signIn";
import { signOut } from "../signOut";
import { hostOf, keepServer, serverAddress } from "./serverAddress";

const TIMEOUT_MS = 15_000;

async function runsChairtime(origin: string): Promise<boolean> {
  const manifest = await axios
    .get<{ name?: string } | null>(`${origin}/app/manifest.webmanifest`, {
      timeout: TIMEOUT_MS,
    })
    .catch(() => undefined);
  return manifest?.data?.name === "Chairtime";
}

/** Signs out first, so that one server's token never reaches another. */
export async function switchServer(origin: string): Promise<void> {
  if (!(await runsChairtime(origin)))
    throw new Error(
      t(
        "No Chairtime server answers at {{host}}. Check the address and your connection.",
        { host: hostOf(origin) },
      ),
    );
  // The iOS keychain outlives the app, so a new installation can hold a token and no address to return it to.
  if (useSignIn.getState().token)
    await (serverAddress() ? signOut() : endSignIn());
  await keepServer(origin);
}
