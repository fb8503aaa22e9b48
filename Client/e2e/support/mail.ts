import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { vi } from "vitest";

export interface Letter {
  link: string;
  code: string;
}

/** In the cluster drill, a mail that a killed process was holding comes minutes late. */
const PATIENCE_MS = process.env.JOURNEY_SERVER ? 240_000 : 30_000;

const messages = new Map<string, string>();

/** The headers and the plain part. That is quoted-printable only at times, and a token may itself start with "3D". */
function readable(message: string): string {
  const [plain = ""] = message.split("Content-Type: text/html");
  return plain.includes("Encoding: quoted-printable")
    ? plain.replaceAll("=\r\n", "").replaceAll("=3D", "=")
    : plain;
}

async function messagesIn(folder: string): Promise<string[]> {
  const paths = (await readdir(folder))
    .filter((name) => name.endsWith(".eml"))
    .sort()
    .map((name) => join(folder, name));
  for (const path of paths.filter((each) => !messages.has(each)))
    messages.set(path, readable(await readFile(path, "utf8")));
  return paths.map((path) => messages.get(path) ?? "");
}

/** Waits for a mail to that address whose subject starts so. */
export function letterIn(
  folder: string,
  to: string,
  subject: string,
): Promise<Letter> {
  return vi.waitFor(
    async () => {
      const text = (await messagesIn(folder)).findLast(
        (each) =>
          each.includes(`To: ${to}`) && each.includes(`Subject: ${subject}`),
      );
      if (!text) throw new Error(`No mail "${subject}" reached ${to}.`);
      return {
        link: /^http\S+/m.exec(text)?.[0] ?? "",
        code: /in the app: (\d+)/.exec(text)?.[1] ?? "",
      };
    },
    { timeout: PATIENCE_MS, interval: 50 },
  );
}
