const KEY = "chairtime.token";

export const OWN_DEVICE_BY_DEFAULT = false;

export async function readToken(): Promise<string | null> {
  return sessionStorage.getItem(KEY) ?? localStorage.getItem(KEY);
}

/** On a shared device the sign-in ends with the tab. */
export async function keepToken(
  token: string,
  ownDevice: boolean,
): Promise<void> {
  await dropToken();
  (ownDevice ? localStorage : sessionStorage).setItem(KEY, token);
}

export async function dropToken(): Promise<void> {
  for (const storage of [sessionStorage, localStorage]) storage.removeItem(KEY);
}
