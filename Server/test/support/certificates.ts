import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";

const OPTIONS =
  "req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 2 -subj /CN=chairtime";

/** Self-signed, so it is its own authority. Needs openssl. */
export function makeCertificate(folder: string, names = "IP:127.0.0.1") {
  const stem = join(folder, randomUUID());
  const [certFile, keyFile] = [`${stem}.crt`, `${stem}.key`];
  execFileSync(
    "openssl",
    [
      ...OPTIONS.split(" "),
      ...["-addext", `subjectAltName=${names}`],
      ...["-out", certFile, "-keyout", keyFile],
    ],
    { stdio: "pipe" },
  );
  return {
    certFile,
    keyFile,
    cert: readFileSync(certFile),
    key: readFileSync(keyFile),
  };
}
