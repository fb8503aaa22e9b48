import { accessSync, constants, existsSync, statSync } from "node:fs";
import { isIPv6 } from "node:net";
import { dirname, resolve } from "node:path";
import { OperatorError } from "../utils/operatorError";
import { type Environment, parseEnvironment } from "./environment";
import {
  isLoopback,
  secureBucketUrl,
  secureDatabaseUrl,
  secureSmtp,
  type SmtpSettings,
} from "./links";

export interface BucketSettings {
  url: string;
  region: string;
  accessKey: string;
  secretKey: string;
}

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  /** Where links in mail lead. */
  publicUrl: string;
  smtp?: SmtpSettings;
  mailFrom: string;
  /** Without it, photos are files in `dataDir`. */
  bucket?: BucketSettings;
  tls?: { certFile: string; keyFile: string };
  /** The addresses of the TLS proxy. */
  trustProxy?: string;
  requestsPerMinute: number;
  logLevel: NonNullable<Environment["LOG_LEVEL"]>;
  /** Nobody beyond this machine can reach the server. Only then do the sample school's accounts work, or may mail go to files. */
  allowsSample: boolean;
}

export function originOf(host: string, port: number, secure: boolean): string {
  return `${secure ? "https" : "http"}://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** Settings that are given all together or not at all. */
function together<Name extends keyof Environment>(
  env: Environment,
  ...names: Name[]
): Record<Name, string> | undefined {
  const missing = names.filter((name) => !env[name]);
  if (missing.length === 0) return env as Record<Name, string>;
  if (missing.length === names.length) return undefined;
  throw new OperatorError(
    `${missing.join(", ")}: must be set along with ${names.filter((name) => env[name]).join(" and ")}`,
  );
}

function bucketFrom(env: Environment): BucketSettings | undefined {
  const given = together(env, "S3_URL", "S3_ACCESS_KEY", "S3_SECRET_KEY");
  return (
    given && {
      url: secureBucketUrl(given.S3_URL, env.PRIVATE_LINKS),
      region: env.S3_REGION,
      accessKey: given.S3_ACCESS_KEY,
      secretKey: given.S3_SECRET_KEY,
    }
  );
}

/** The folder is made when first needed, so its nearest existing parent stands in for it. */
function requireWritable(dataDir: string): void {
  let nearest = dataDir;
  while (!existsSync(nearest)) nearest = dirname(nearest);
  if (!statSync(nearest).isDirectory())
    throw new OperatorError(`DATA_DIR: ${nearest} is not a folder`);
  try {
    accessSync(nearest, constants.W_OK);
  } catch {
    throw new OperatorError(`DATA_DIR: this user cannot write to ${nearest}`);
  }
}

export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const env = parseEnvironment(variables);
  const pem = together(env, "TLS_CERT", "TLS_KEY");
  const publicUrl = new URL(
    env.PUBLIC_URL ?? originOf(env.HOST, env.PORT, Boolean(pem)),
  );
  const thisMachineOnly =
    isLoopback(env.HOST) && isLoopback(publicUrl.hostname) && !env.TRUST_PROXY;

  if (!thisMachineOnly && !pem && !env.TRUST_PROXY)
    throw new OperatorError(
      "Plain HTTP is served to this machine only. To be reached from elsewhere, set TLS_CERT and TLS_KEY, or TRUST_PROXY behind a TLS proxy.",
    );
  if (
    (!thisMachineOnly && !env.PUBLIC_URL) ||
    ((!thisMachineOnly || pem) && publicUrl.protocol !== "https:")
  )
    throw new OperatorError(
      "Set PUBLIC_URL to the https:// address that users open.",
    );

  const dataDir = resolve(env.DATA_DIR);
  const bucket = bucketFrom(env);
  if (!(env.DATABASE_URL && env.SMTP_URL && bucket)) requireWritable(dataDir);

  return {
    port: env.PORT,
    host: env.HOST,
    dataDir,
    databaseUrl:
      env.DATABASE_URL &&
      secureDatabaseUrl(env.DATABASE_URL, env.PRIVATE_LINKS),
    publicUrl: publicUrl.origin,
    smtp: env.SMTP_URL
      ? secureSmtp(env.SMTP_URL, env.PRIVATE_LINKS)
      : undefined,
    mailFrom:
      env.MAIL_FROM ??
      `Chairtime <no-reply@${thisMachineOnly ? "localhost" : publicUrl.hostname}>`,
    bucket,
    tls: pem && { certFile: pem.TLS_CERT, keyFile: pem.TLS_KEY },
    trustProxy: env.TRUST_PROXY,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    logLevel: env.LOG_LEVEL ?? (thisMachineOnly ? "warn" : "info"),
    allowsSample: thisMachineOnly,
  };
}
