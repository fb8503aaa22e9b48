import * as SecureStore from "expo-secure-store";

const KEY = "chairtime.token";

export const OWN_DEVICE_BY_DEFAULT = true;

export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY);
}

/** On a shared device the token stays in memory, so the sign-in ends with the app. */
export async function keepToken(
  token: string,
  ownDevice: boolean,
): Promise<void> {
  await (ownDevice
    ? SecureStore.setItemAsync(KEY, token, {
        keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      })
    : dropToken());
}

export function dropToken(): Promise<void> {
  return SecureStore.deleteItemAsync(KEY);
}
