import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";
import { isIP } from "node:net";
import { OperatorError, reasonFor } from "../utils/operatorError";
import { isLoopback } from "./links";
import type { Settings } from "./settings";

function readPem<Parsed>(
  setting: string,
  path: string,
  parse: (pem: string) => Parsed,
): [pem: string, parsed: Parsed] {
  try {
    const pem = readFileSync(path, "utf8");
    return [pem, parse(pem)];
  } catch (error) {
    throw new OperatorError(
      `${setting}: ${path} is not a readable, unencrypted PEM file (${reasonFor(error)})`,
    );
  }
}

/** Refuses a certificate that browsers would refuse. */
export function readCertificate(
  { tls, publicUrl, trustProxy }: Settings,
  now: Date,
): { cert: string; key: string } | undefined {
  if (!tls) return undefined;
  const [cert, certificate] = readPem(
    "TLS_CERT",
    tls.certFile,
    (pem) => new X509Certificate(pem),
  );
  const [key, privateKey] = readPem("TLS_KEY", tls.keyFile, createPrivateKey);
  if (!certificate.checkPrivateKey(privateKey))
    throw new OperatorError("TLS_KEY: this is not the key of TLS_CERT");
  if (new Date(certificate.validTo) < now)
    throw new OperatorError(`TLS_CERT: it expired on ${certificate.validTo}`);

  // A proxy knows this server by a name of its own, and this machine has many.
  const host = new URL(publicUrl).hostname.replace(/^\[|\]$/g, "");
  const named = isIP(host)
    ? certificate.checkIP(host)
    : certificate.checkHost(host);
  if (!named && !trustProxy && !isLoopback(host))
    throw new OperatorError(
      `TLS_CERT: it is not for ${host}, the host in PUBLIC_URL`,
    );
  return { cert, key };
}
