import * as SecureStore from "expo-secure-store";

const KEY = "chairtime.signIn";

export const OWN_DEVICE_BY_DEFAULT = true;

export function readVault(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY);
}

/** On a shared device the sign-in stays in memory, so it ends with the app. */
export async function fillVault(
  text: string,
  ownDevice: boolean,
): Promise<void> {
  await (ownDevice
    ? SecureStore.setItemAsync(KEY, text, {
        keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      })
    : emptyVault());
}

export function emptyVault(): Promise<void> {
  return SecureStore.deleteItemAsync(KEY);
}
