import { originOf, serverAddress } from "../api/serverAddress";

export const APP_SCHEME = "chairtime://";

/** The phone app's link to a page of the web app. It names the server, since the scheme does not. */
export function phoneLinkTo({
  origin,
  pathname,
  hash,
}: Pick<URL, "origin" | "pathname" | "hash">): string {
  return `${APP_SCHEME}${pathname.slice(1)}?server=${encodeURIComponent(origin)}${hash}`;
}

/** Set if a link is for another server than the app's. Its origin is null if the app may not use that one. */
export function otherServerOf(
  url: string | null,
): { origin: string | null } | null {
  if (!url?.toLowerCase().startsWith(APP_SCHEME)) return null;
  const named = new URLSearchParams(/^[^#?]*\?([^#]*)/.exec(url)?.[1]).get(
    "server",
  );
  if (named === null) return null;
  const origin = originOf(named);
  return origin && origin === serverAddress() ? null : { origin };
}
