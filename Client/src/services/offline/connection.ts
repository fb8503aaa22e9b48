import { addNetworkStateListener } from "expo-network";
import { create } from "zustand";
import { t } from "../../translations/i18n";

const RECHECK_MS = 3000;

/** Whether the server answers. What the device claims is only a reason to check. */
export const useOffline = create(() => false);

/** Why a control that needs the server cannot be used just now. */
export function useOfflineReason(needsServer = true): string | undefined {
  return useOffline((offline) => offline && needsServer)
    ? t("You are offline. This needs a connection.")
    : undefined;
}

let check: (() => void) | undefined;

export function doubtConnection(): void {
  check?.();
}

/** Checks whenever in doubt, and again and again while offline, until the returned function is called. */
export function watchConnection(
  serverAnswers: () => Promise<boolean>,
): () => void {
  let [checking, watching] = [false, true];
  let timer: ReturnType<typeof setTimeout>;

  async function checkNow(): Promise<void> {
    if (checking) return;
    clearTimeout(timer);
    checking = true;
    const offline = !(await serverAnswers());
    checking = false;
    if (!watching) return;
    useOffline.setState(offline);
    if (offline) timer = setTimeout(doubtConnection, RECHECK_MS);
  }

  check = () => void checkNow();
  const network = addNetworkStateListener(doubtConnection);
  return () => {
    [watching, check] = [false, undefined];
    clearTimeout(timer);
    network.remove();
    useOffline.setState(false);
  };
}
