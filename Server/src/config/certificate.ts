import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";
import { isIP } from "node:net";
import type { Logger } from "pino";
import { OperatorError, reasonFor } from "../utils/operatorError";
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
  log: Pick<Logger, "warn">,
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

  const host = new URL(publicUrl).hostname.replace(/^\[|\]$/g, "");
  const named = isIP(host)
    ? certificate.checkIP(host)
    : // Browsers ignore the subject's common name.
      certificate.checkHost(host, { subject: "never" });
  if (!named) {
    const fault = `TLS_CERT: it is not for ${host}, the host in PUBLIC_URL`;
    if (!trustProxy) throw new OperatorError(fault);
    // A proxy may know this server by a name of its own.
    log.warn(`${fault}, so browsers must get the proxy's certificate instead`);
  }
  return { cert, key };
}
