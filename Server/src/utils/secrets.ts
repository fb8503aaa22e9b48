import { hash as digest, randomBytes } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";

export function newToken(): string {
  return randomBytes(20).toString("base64url");
}

export function fingerprint(text: string): string {
  return digest("sha256", text, "base64url");
}

/** Argon2id, the library's default, for secrets short enough to guess. */
export function slowHash(secret: string): Promise<string> {
  return hash(secret.normalize("NFKC"));
}

/** Takes as long without a stored hash as with one, so that timing does not reveal who has an account. */
export async function matchesSlowHash(
  stored: string | null | undefined,
  secret: string,
): Promise<boolean> {
  if (stored) return verify(stored, secret.normalize("NFKC"));
  await slowHash(secret);
  return false;
}
