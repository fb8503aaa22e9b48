import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { t } from "../../translations/i18n";
import { ApiError } from "../api/apiError";
import { request } from "../api/request";
import { useSignIn } from "../signIn";
import { signOut } from "../signOut";
import { changeRecord, useLock } from "./lock";
import { keepTries, readTries } from "./lockStorage";

export const PIN_LENGTH = 4;
const TRIES = 5;

function digestOf(pin: string): Promise<string> {
  return digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    `${useSignIn.getState().token} ${pin}`,
  );
}

/** One digit repeated, or a run up or down: what anyone would spend five tries on. */
export function isEasyPin(pin: string): boolean {
  return /^(.)\1+$/.test(pin) || "01234567890 09876543210".includes(pin);
}

export async function choosePin(pin: string): Promise<void> {
  changeRecord({ pin: await digestOf(pin) });
}

/** Rejects with what to tell the user. A try counts from its start, so a reload in the middle saves none. */
async function tryToUnlock(isRight: () => Promise<boolean>): Promise<void> {
  const id = useLock.getState().record?.id;
  if (!id) return;
  const tries = readTries(id) + 1;
  keepTries(id, tries);
  const right =
    tries <= TRIES &&
    (await isRight().catch((error: unknown) => {
      keepTries(id, readTries(id) - 1);
      throw error;
    }));
  // Someone else may have signed in while the answer was on its way.
  if (useLock.getState().record?.id !== id) return;

  if (right) {
    keepTries(id, 0);
    changeRecord({ locked: false, activeAt: Date.now() });
    useLock.setState({ unopened: false });
  } else if (tries >= TRIES) {
    useLock.setState({ lockedOut: true });
    void signOut();
  } else
    throw new Error(
      tries === TRIES - 1
        ? t("That is not right. One more wrong try signs you out.")
        : t("That is not right. {{left}} tries are left.", {
            left: TRIES - tries,
          }),
    );
}

export function unlockWithPin(pin: string): Promise<void> {
  return tryToUnlock(
    async () => (await digestOf(pin)) === useLock.getState().record?.pin,
  );
}

/** Only the server knows the password: a shared device keeps nothing from which it could be guessed. */
export function unlockWithPassword(password: string): Promise<void> {
  return tryToUnlock(async () => {
    try {
      await request("checkPassword", { body: { password } });
      return true;
    } catch (error) {
      if (error instanceof ApiError && error.code === "wrong_password")
        return false;
      throw error;
    }
  });
}
