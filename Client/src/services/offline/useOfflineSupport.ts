import { useEffect } from "react";
import type { ApiError } from "../api/apiError";
import { queryClient } from "../api/queryClient";
import { request } from "../api/request";
import { useOffline, watchConnection } from "./connection";
import { AHEAD_MS, fetchAhead, type Reader } from "./fetchAhead";

/** A server that takes longer over its smallest answer counts as out of reach. */
const PROBE_MS = 8000;
/** Lets the first screen load alone. */
const SETTLE_MS = 1000;

function serverAnswers(): Promise<boolean> {
  return request("getMe", {}, { timeoutMs: PROBE_MS }).then(
    () => true,
    (error: ApiError) => !error.inconclusive,
  );
}

/** For as long as someone is signed in: notices a lost connection, prepares for one, and catches up after it. */
export function useOfflineSupport({ id, role, zone }: Partial<Reader>): void {
  useEffect(() => watchConnection(serverAnswers), []);
  useEffect(
    () =>
      useOffline.subscribe(
        (offline) =>
          void queryClient.invalidateQueries({
            refetchType: offline ? "none" : "active",
          }),
      ),
    [],
  );

  const offline = useOffline();
  useEffect(() => {
    if (!id || !role || !zone || offline) return;
    let wanted = true;
    const run = (): void => void fetchAhead({ id, role, zone }, () => wanted);
    const [first, later] = [
      setTimeout(run, SETTLE_MS),
      setInterval(run, AHEAD_MS),
    ];
    return () => {
      wanted = false;
      clearTimeout(first);
      clearInterval(later);
    };
  }, [id, role, zone, offline]);
}
