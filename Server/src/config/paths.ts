import { readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

// The bundle is built to Server/dist/cli, as deep as this file, so the root is the same from both.
const ROOT = fileURLToPath(new URL("../../..", import.meta.url));

export const VERSION = (
  JSON.parse(readFileSync(join(ROOT, "package.json"), "utf8")) as {
    version: string;
  }
).version;
export const WEB_APP_DIR = join(ROOT, "Client", "dist");
export const MIGRATIONS_DIR = join(ROOT, "Server", "data", "migrations");
export const MAIL_TEMPLATES_DIR = join(ROOT, "Server", "data", "email");
export const WORKBOOK_READER = join(ROOT, "Server", "data", "readWorkbook.js");

export const HEALTH_PATHS = ["/health", "/ready"];
