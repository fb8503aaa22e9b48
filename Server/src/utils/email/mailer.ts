import { randomUUID } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { mkdir, readdir, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import Mustache from "mustache";
import nodemailer from "nodemailer";
import { MAIL_TEMPLATES_DIR } from "../../config/paths";
import type { Settings } from "../../config/settings";
import type { Letter } from "./composeMail";
import { smtpTransport } from "./smtp";

export function mailFolder({ dataDir }: Settings): string {
  return join(dataDir, "mail");
}

async function saveToFolder(
  folder: string,
  message: Buffer,
  about: string[] = [],
): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const name = join(
    folder,
    `${new Date().toISOString().replaceAll(":", "-")}-${[randomUUID().slice(0, 8), ...about].join("_")}`,
  );
  // Renamed once whole, so that nothing watching the folder reads half a message.
  await writeFile(name, message, { mode: 0o600 });
  await rename(name, `${name}.eml`);
}

/** A file's name carries the ids of those it is to or about. */
export async function purgeMailFiles(
  settings: Settings,
  ids: string[],
): Promise<void> {
  const folder = mailFolder(settings);
  if (ids.length === 0 || !existsSync(folder)) return;
  const doomed = new Set(ids);
  for (const name of await readdir(folder))
    if (name.split(/[_.]/).some((part) => doomed.has(part)))
      await rm(join(folder, name), { force: true });
}

/** Sends through SMTP_URL, or else writes files. */
export function createMailer(
  settings: Settings,
): (letter: Letter) => Promise<void> {
  const [html = "", text = ""] = ["letter.html", "letter.txt"].map((file) =>
    readFileSync(join(MAIL_TEMPLATES_DIR, file), "utf8"),
  );
  const { smtp } = settings;
  const transport = smtp
    ? smtpTransport(smtp)
    : nodemailer.createTransport({
        streamTransport: true,
        buffer: true,
        newline: "windows",
      });

  return async (letter) => {
    const sent = await transport.sendMail({
      from: settings.mailFrom,
      to: letter.to,
      subject: letter.subject,
      html: Mustache.render(html, letter),
      text: Mustache.render(text, letter),
    });
    if (!smtp)
      await saveToFolder(
        mailFolder(settings),
        (sent as { message: Buffer }).message,
        letter.about,
      );
  };
}
