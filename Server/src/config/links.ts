import { BlockList, isIP, isIPv6 } from "node:net";
import pg from "pg";
import { OperatorError } from "../utils/operatorError";

/** The connections that leave the server, by the names that PRIVATE_LINKS takes. */
export const LINKS = ["database", "mail", "photos"] as const;
export type Link = (typeof LINKS)[number];

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet("127.0.0.0", 8);
LOOPBACK.addAddress("::1", "ipv6");

export function isLoopback(host: string): boolean {
  const address = host.replace(/^\[|\]$/g, "");
  return (
    address === "localhost" ||
    (isIP(address) > 0 &&
      LOOPBACK.check(address, isIPv6(address) ? "ipv6" : "ipv4"))
  );
}

export function privateLinkHint(link: Link): string {
  return `If nobody else can reach that network, add "${link}" to PRIVATE_LINKS.`;
}

/** Advice for a connection that failed because nobody known vouches for the certificate. */
export function authorityHint(reason: string): string {
  return /self.signed|unable to (verify|get .*issuer)/.test(reason)
    ? "If the school has its own certificate authority, name its PEM file in NODE_EXTRA_CA_CERTS."
    : "";
}

function needsTls(link: Link, host: string, privateLinks: Link[]): boolean {
  return !isLoopback(host) && !privateLinks.includes(link);
}

/** pg 8 verifies fully under each of these. It warns that pg 9 will not, so they are all spelled as the last. */
const VERIFIED_MODES = ["prefer", "require", "verify-ca", "verify-full"];
const UNVERIFIED_MODES = ["disable", "no-verify"];

/** As pg finds it: in the address, in its `host` option, or in PGHOST. This also reads the certificate files that it names. */
function databaseHost(url: string): string {
  try {
    return new pg.Client(url).host;
  } catch (error) {
    throw new OperatorError(`DATABASE_URL: ${(error as Error).message}`);
  }
}

/** The address to connect to. pg's own default is no TLS, so a remote database is given `sslmode=verify-full`. */
export function secureDatabaseUrl(given: string, privateLinks: Link[]): string {
  if (given.includes("#"))
    throw new OperatorError('DATABASE_URL: write "#" as %23');
  const [address, ...query] = given.split("?");
  const options = new URLSearchParams(query.join("?"));
  const url = (): string =>
    options.size > 0 ? `${address}?${options}` : given;

  const mode = options.getAll("sslmode").at(-1);
  const unverified = mode !== undefined && UNVERIFIED_MODES.includes(mode);
  if (mode !== undefined && !unverified) {
    if (!VERIFIED_MODES.includes(mode))
      throw new OperatorError(
        "DATABASE_URL: sslmode must be verify-full, or disable on a private link",
      );
    options.set("sslmode", "verify-full");
  }

  const host = databaseHost(url());
  if (host.startsWith("/") || !needsTls("database", host, privateLinks))
    return url();
  if (unverified)
    throw new OperatorError(
      `DATABASE_URL: a remote database needs verified TLS, so remove sslmode=${mode}. ${privateLinkHint("database")}`,
    );
  options.set("sslmode", "verify-full");
  return url();
}

export interface SmtpSettings {
  url: string;
  requireTls: boolean;
}

/** Nodemailer takes its options from the address too. None of these can weaken TLS. */
const HARMLESS_SMTP_OPTIONS = /^(name=|authMethod=|(requireTLS|secure)=true$)/;

export function secureSmtp(url: string, privateLinks: Link[]): SmtpSettings {
  const { hostname, searchParams } = new URL(url);
  const requireTls = needsTls("mail", hostname, privateLinks);
  for (const [name, value] of searchParams)
    if (requireTls && !HARMLESS_SMTP_OPTIONS.test(`${name}=${value}`))
      throw new OperatorError(
        `SMTP_URL: a remote mail server needs verified TLS, so remove the option ${name}. ${privateLinkHint("mail")}`,
      );
  return { url, requireTls };
}

export function secureBucketUrl(url: string, privateLinks: Link[]): string {
  const { protocol, hostname } = new URL(url);
  if (protocol !== "https:" && needsTls("photos", hostname, privateLinks))
    throw new OperatorError(
      `S3_URL: a remote store needs an https:// address. ${privateLinkHint("photos")}`,
    );
  return url;
}
