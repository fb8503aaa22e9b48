import {
  focusManager,
  onlineManager,
  QueryClient,
} from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import type { ApiError } from "./apiError";

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: ApiError;
  }
}

// A device can be wrong about being offline, so requests are always tried.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      staleTime: 3000,
      retryDelay: 500,
      retry: (failures, error) =>
        failures < 1 && error.inconclusive && error.code !== "timeout",
    },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

/** Refreshes what is on screen when the connection or the app comes back. */
export function watchDevice(): () => void {
  const network = addNetworkStateListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const app = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );
  return () => [network, app].forEach((subscription) => subscription.remove());
}
