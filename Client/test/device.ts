// Stands in for the native modules whose answers matter, and leaves the rest to jest-expo.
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
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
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
  };
});
