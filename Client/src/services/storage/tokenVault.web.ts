const KEY = "chairtime.signIn";

export const OWN_DEVICE_BY_DEFAULT = false;

export async function readVault(): Promise<string | null> {
  return sessionStorage.getItem(KEY) ?? localStorage.getItem(KEY);
}

/** On a shared device the sign-in ends with the tab. */
export async function fillVault(
  text: string,
  ownDevice: boolean,
): Promise<void> {
  await emptyVault();
  (ownDevice ? localStorage : sessionStorage).setItem(KEY, text);
}

export async function emptyVault(): Promise<void> {
  for (const storage of [sessionStorage, localStorage]) storage.removeItem(KEY);
}
