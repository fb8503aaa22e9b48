import * as Linking from "expo-linking";

let replacement: string | null = null;

/** The latest link, whether it started the app or reached it later. */
export function currentLink(): string | null {
  return Linking.getLinkingURL() ?? replacement;
}

export function onLink(listener: (url: string) => void): () => void {
  const subscription = Linking.addEventListener("url", ({ url }) =>
    listener(url),
  );
  return () => subscription.remove();
}

export function replaceLink(url: string | null): void {
  Linking.clearInitialURL();
  replacement = url;
}

export function forgetLink(): void {
  replaceLink(null);
}
