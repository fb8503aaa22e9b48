// A mailed sign-in link opens a new tab, or replaces the link that the user came by. This carries that one over.
import { MINUTE_MS } from "@chairtime/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { currentLink } from "./incomingLink";

const KEY = "chairtime.wantedScreen";
/** As long as a sign-in link lasts. */
const KEPT_MS = 15 * MINUTE_MS;

export function keepWantedScreen(): Promise<void> {
  return AsyncStorage.setItem(
    KEY,
    JSON.stringify({ url: currentLink(), until: Date.now() + KEPT_MS }),
  );
}

export async function takeWantedScreen(): Promise<string | null> {
  const kept = await AsyncStorage.getItem(KEY);
  if (!kept) return null;
  await AsyncStorage.removeItem(KEY);
  const { url, until } = JSON.parse(kept) as {
    url: string | null;
    until: number;
  };
  return Date.now() < until ? url : null;
}
