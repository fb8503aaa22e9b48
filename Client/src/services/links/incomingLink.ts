import * as Linking from "expo-linking";

export function currentLink(): string | null {
  return Linking.getLinkingURL();
}

export function onLink(listener: (url: string) => void): () => void {
  const subscription = Linking.addEventListener("url", ({ url }) =>
    listener(url),
  );
  return () => subscription.remove();
}

export function forgetLink(): void {
  Linking.clearInitialURL();
}
