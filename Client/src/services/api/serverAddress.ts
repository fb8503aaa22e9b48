import { Platform } from "react-native";

/** Null where a phone build has no address that it may use: a release talks only over https. */
export function serverAddress(): string | null {
  const configured = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, "");
  // The built web app always talks to the server that served it.
  if (Platform.OS === "web") return (__DEV__ && configured) || "";
  return configured && (__DEV__ || configured.startsWith("https://"))
    ? configured
    : null;
}
