import { focusManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";
import { useOffline } from "../offline/connection";
import { readThrough } from "../offline/readThrough";
import type { ApiError } from "./apiError";

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: ApiError;
  }
}

// A device can be wrong about being offline, so the library's own idea of it is left out.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      persister: readThrough,
      staleTime: 3000,
      retryDelay: 500,
      retry: (failures, error) =>
        failures < 1 &&
        error.inconclusive &&
        error.code !== "timeout" &&
        !useOffline.getState(),
    },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

/** Refreshes what is on screen when the app comes back. */
export function watchDevice(): () => void {
  const app = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );
  return () => app.remove();
}
