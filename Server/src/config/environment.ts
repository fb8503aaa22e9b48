import { isIP } from "node:net";
import addressparser from "nodemailer/lib/addressparser";
import { z } from "zod";
import { OperatorError } from "../utils/operatorError";
import { LINKS } from "./links";

const PROXY_RANGES = ["loopback", "linklocal", "uniquelocal"];

function listed(text: string): string[] {
  return text.split(",").map((item) => item.trim());
}

function isProxyAddress(text: string): boolean {
  const isRange = (schema: z.ZodType): boolean =>
    schema.safeParse(text).success && !text.endsWith("/0");
  return (
    PROXY_RANGES.includes(text) ||
    isIP(text) > 0 ||
    isRange(z.cidrv4()) ||
    isRange(z.cidrv6())
  );
}

function isOneMailbox(text: string): boolean {
  const [first, ...others] = addressparser(text, { flatten: true });
  return (
    others.length === 0 &&
    !/[\r\n]/.test(text) &&
    z.regexes.html5Email.test(first?.address ?? "")
  );
}

function address(protocol: RegExp, error: string): z.ZodURL {
  return z.url({ protocol, hostname: /./, error, abort: true });
}

const environment = z.object({
  PORT: z.coerce
    .number("must be a port number")
    .int()
    .min(0)
    .max(65535)
    .default(8080),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], "must be an address or a name")
    .default("127.0.0.1"),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must be a postgres:// address")
    .optional(),
  PUBLIC_URL: address(/^https?$/, "must be an https:// address")
    .refine((url) => new URL(url).pathname === "/", "must not have a path")
    .optional(),
  SMTP_URL: z
    .string()
    .regex(/^[^#]*$/, 'percent-encode the password: write "#" as %23')
    .pipe(
      address(
        /^smtps?$/,
        "must be an address such as smtp://user:password@host:587 or smtps://…, with the password percent-encoded",
      ),
    )
    .optional(),
  MAIL_FROM: z
    .string()
    .refine(
      isOneMailbox,
      "must be one address, as in Chairtime <clinic@school.example>",
    )
    .optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform((value) => {
      if (value === "false" || value === "0") return undefined;
      return value === "true" || value === "1" ? "loopback,uniquelocal" : value;
    })
    .refine(
      (value) => value === undefined || listed(value).every(isProxyAddress),
      "must be true, or the proxy's IP addresses or ranges, as in 10.0.0.5,10.1.0.0/24",
    )
    .optional(),
  S3_URL: address(/^https?$/, "must be an https:// address")
    .refine(
      (url) => /^https?:\/\/[^/@]+\/[^/?#]+\/?$/.test(url),
      "must name a host and a bucket, as in https://store.school.example/chairtime",
    )
    .optional(),
  S3_ACCESS_KEY: z.string().trim().optional(),
  S3_SECRET_KEY: z.string().trim().optional(),
  S3_REGION: z.string().default("us-east-1"),
  PRIVATE_LINKS: z
    .string()
    .transform(listed)
    .pipe(z.array(z.enum(LINKS, `may list only ${LINKS.join(", ")}`)))
    .default([]),
  REQUESTS_PER_MINUTE: z.coerce
    .number("must be a whole number, 1 or more")
    .int()
    .min(1)
    .default(1200),
  LOG_LEVEL: z
    .enum(["info", "warn", "error"], "must be info, warn or error")
    .optional(),
  NODE_TLS_REJECT_UNAUTHORIZED: z
    .string()
    .refine(
      (value) => value !== "0",
      "must not switch certificate checks off. Name your own authority in NODE_EXTRA_CA_CERTS",
    )
    .optional(),
});

export type Environment = z.infer<typeof environment>;

/** Checks each variable by itself. An empty one counts as not set, and no message repeats a value, which may hold a password. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const parsed = environment.safeParse(
    Object.fromEntries(
      Object.entries(variables).filter(([, value]) => value !== ""),
    ),
  );
  if (parsed.success) return parsed.data;
  // One value can fail two checks that share a message.
  const lines = new Set(
    parsed.error.issues.map(
      (issue) => `${String(issue.path[0])}: ${issue.message}`,
    ),
  );
  throw new OperatorError([...lines].join("\n"));
}
