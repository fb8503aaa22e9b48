export interface MailedLink {
  kind: "link" | "invitation" | "email";
  token: string;
}

export function parseMailedLink(url: string | null): MailedLink | null {
  const [, kind, token] =
    /\/(link|invitation|email)\/?(?:\?[^#]*)?#token=([\w-]+)/.exec(url ?? "") ??
    [];
  return token ? { kind: kind as MailedLink["kind"], token } : null;
}
