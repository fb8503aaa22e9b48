import { notifyManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { queryClient } from "../api/queryClient";
import { useOffline } from "./connection";

/** On every screen, or unchanging, so their age says nothing of what the user looks at. */
const BACKDROP = [
  "getMe",
  "getSchool",
  "getThumbnail",
  "getPicture",
  "listClinics",
  "listCategories",
];

const cache = queryClient.getQueryCache();

function subscribe(changed: () => void): () => void {
  return cache.subscribe(notifyManager.batchCalls(changed));
}

/** When the oldest thing on screen was read, if it cannot be read again now. */
export function useStaleSince(): number | undefined {
  const offline = useOffline();
  return useSyncExternalStore(subscribe, () => {
    const times = cache
      .findAll({ type: "active" })
      .filter(
        ({ queryKey: [name], state }) =>
          state.data !== undefined &&
          !BACKDROP.includes(name as string) &&
          (offline || state.error?.inconclusive),
      )
      .map(({ state }) => state.dataUpdatedAt);
    return times.length > 0 ? Math.min(...times) : undefined;
  });
}
