export function currentLink(): string | null {
  return location.href;
}

/** Opening a second link in the same tab changes only the part after #, which reloads nothing. */
export function onLink(listener: (url: string) => void): () => void {
  const changed = (): void => listener(location.href);
  addEventListener("hashchange", changed);
  return () => removeEventListener("hashchange", changed);
}

export function replaceLink(url: string | null): void {
  history.replaceState(null, "", url ?? "/app/");
}

export function forgetLink(): void {
  replaceLink(null);
}
