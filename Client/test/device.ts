// Stands in for the native modules whose answers matter, and leaves the rest to jest-expo.
import { Platform, ReactNativeVersion } from "react-native";
import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-secure-store", () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) =>
      void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});
// The library's own web implementation does real AES-GCM on Node.
jest.mock("expo-crypto/build/aes/ExpoCryptoAES", () =>
  jest.requireActual("expo-crypto/build/aes/ExpoCryptoAES.web"),
);
jest.mock("expo-crypto", () => {
  const { createHash, randomUUID } = jest.requireActual("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    randomUUID,
    digestStringAsync: async (_: string, text: string) =>
      createHash("sha256").update(text).digest("hex"),
  };
});
jest.mock("expo-network", () => ({
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock("expo-linking", () => {
  const { Linking } = jest.requireActual("react-native");
  const getLinkingURL = jest.fn((): string | null => null);
  return {
    getLinkingURL,
    clearInitialURL: () => getLinkingURL.mockReturnValue(null),
    addEventListener: Linking.addEventListener,
    openURL: Linking.openURL,
    openSettings: jest.fn(),
  };
});

// A socket that never connects, as behind a proxy that blocks them. The journeys cover live updates.
Object.assign(globalThis, {
  WebSocket: class {
    close(): void {}
  },
});

// The preset claims version 1000.0.0, which React Navigation takes for one old enough to need InteractionManager.
Object.assign(Platform.constants, {
  reactNativeVersion: {
    major: ReactNativeVersion.major,
    minor: ReactNativeVersion.minor,
    patch: ReactNativeVersion.patch,
  },
});
