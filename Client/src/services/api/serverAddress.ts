import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { create } from "zustand";

const KEY = "chairtime.server";
// Plain letters only and no user name, so that the host shown to the user is the one that is reached.
const ADDRESS = /^(https?):\/\/([a-z\d.-]+(?::\d{1,5})?)(?:$|[/?#])/;

/** The origin of an address, or null if the app may not use it: a release talks only over https. */
export function originOf(address: string): string | null {
  const tidy = address.trim().toLowerCase();
  const [, scheme, host] =
    ADDRESS.exec(tidy.includes("://") ? tidy : `https://${tidy}`) ?? [];
  if (!host || (scheme === "http" && !__DEV__)) return null;
  return `${scheme}://${host}`.replace(/^(https:.*):443$/, "$1");
}

export function hostOf(origin: string): string {
  return origin.replace(/^https:\/\//, "");
}

/** Null where the build leaves the choice to its user. */
export function builtInServer(): string | null {
  const configured = originOf(process.env.EXPO_PUBLIC_API_URL ?? "");
  // The built web app always talks to the server that served it.
  return Platform.OS === "web" ? (__DEV__ && configured) || "" : configured;
}

const useChosen = create<{ origin: string | null }>(() => ({ origin: null }));

export function serverAddress(): string | null {
  return builtInServer() ?? useChosen.getState().origin;
}

export function useServerAddress(): string | null {
  const chosen = useChosen(({ origin }) => origin);
  return builtInServer() ?? chosen;
}

/** If the choice cannot be read, the app asks again. */
export async function restoreServer(): Promise<void> {
  const kept = await AsyncStorage.getItem(KEY).catch(() => null);
  useChosen.setState({ origin: originOf(kept ?? "") });
}

export async function keepServer(origin: string): Promise<void> {
  await AsyncStorage.setItem(KEY, origin);
  useChosen.setState({ origin });
}
