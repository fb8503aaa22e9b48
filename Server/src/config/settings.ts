import { BlockList, isIP, isIPv6 } from "node:net";
import { resolve } from "node:path";
import { z } from "zod";
import { OperatorError } from "../utils/operatorError";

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

const environment = z.object({
  PORT: z.coerce
    .number("must be a port number")
    .int()
    .min(0)
    .max(65535)
    .default(8080),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must be a postgres:// address")
    .optional(),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: "must be an https:// address",
      abort: true,
    })
    .refine((url) => new URL(url).pathname === "/", "must not have a path")
    .optional(),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error: "must be an smtp:// or smtps:// address",
    })
    .optional(),
  MAIL_FROM: z.string().optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
});

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  /** Where links in mail lead. */
  publicUrl: string;
  smtpUrl?: string;
  mailFrom: string;
  tls?: { certFile: string; keyFile: string };
  /** The addresses of the TLS proxy. */
  trustProxy?: string;
  /** The sample school's accounts work only while nobody beyond this machine can reach the server. */
  allowsSample: boolean;
}

function parseProxy(value = "false"): Settings["trustProxy"] {
  if (value === "false" || value === "0") return undefined;
  return value === "true" || value === "1" ? "loopback,uniquelocal" : value;
}

export function originOf(host: string, port: number, secure: boolean): string {
  return `${secure ? "https" : "http"}://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const parsed = environment.safeParse(
    Object.fromEntries(
      Object.entries(variables).filter(([, value]) => value !== ""),
    ),
  );
  if (!parsed.success)
    throw new OperatorError(
      parsed.error.issues
        .map((issue) => `${issue.path.join()}: ${issue.message}`)
        .join("\n"),
    );
  const env = parsed.data;

  if (Boolean(env.TLS_CERT) !== Boolean(env.TLS_KEY))
    throw new OperatorError("Set both TLS_CERT and TLS_KEY, or neither.");
  const tls =
    env.TLS_CERT && env.TLS_KEY
      ? { certFile: env.TLS_CERT, keyFile: env.TLS_KEY }
      : undefined;
  const trustProxy = parseProxy(env.TRUST_PROXY);
  const publicUrl = new URL(
    env.PUBLIC_URL ?? originOf(env.HOST, env.PORT, Boolean(tls)),
  );
  const thisMachineOnly =
    isLoopback(env.HOST) && isLoopback(publicUrl.hostname) && !trustProxy;

  if (!thisMachineOnly) {
    if (!tls && !trustProxy) {
      throw new OperatorError(
        "Plain HTTP is served to this machine only. To be reached from elsewhere, set TLS_CERT and TLS_KEY, or TRUST_PROXY behind a TLS proxy.",
      );
    }
    if (!env.PUBLIC_URL || publicUrl.protocol !== "https:")
      throw new OperatorError(
        "Set PUBLIC_URL to the https:// address that users open.",
      );
  }

  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    publicUrl: publicUrl.origin,
    smtpUrl: env.SMTP_URL,
    mailFrom:
      env.MAIL_FROM ??
      `Chairtime <no-reply@${thisMachineOnly ? "localhost" : publicUrl.hostname}>`,
    tls,
    trustProxy,
    allowsSample: thisMachineOnly,
  };
}
