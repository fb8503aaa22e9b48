import { useEffect, useState } from "react";
import { currentLink, forgetLink, onLink } from "./incomingLink";

export interface MailedLink {
  kind: "link" | "invitation" | "email";
  token: string;
}

export function parseMailedLink(url: string | null): MailedLink | null {
  const [, kind, token] =
    /\/(link|invitation|email)\/?#token=([\w-]+)/.exec(url ?? "") ?? [];
  return token ? { kind: kind as MailedLink["kind"], token } : null;
}

/** The sign-in, invitation or confirmation link that opened the app, and the way to be done with it. */
export function useMailedLink(): [MailedLink | null, () => void] {
  const [link, setLink] = useState(() => parseMailedLink(currentLink()));
  useEffect(() => onLink((url) => setLink(parseMailedLink(url))), []);
  const dismiss = (): void => {
    forgetLink();
    setLink(null);
  };
  return [link, dismiss];
}
