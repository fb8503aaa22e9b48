import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

/** Runs a tool from node_modules, and ends this script if it fails. Its output goes to stderr where `npm pack` needs stdout. */
export function run(
  command: string,
  {
    cwd,
    env,
    toStderr,
  }: { cwd?: string; env?: NodeJS.ProcessEnv; toStderr?: boolean } = {},
): void {
  const { status } = spawnSync(command, {
    cwd,
    shell: true,
    stdio: ["ignore", toStderr ? 2 : 1, 2],
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

export function findProgram(
  names: string[],
  extraFolders: string[] = [],
): string | undefined {
  const folders = [
    ...(process.env.PATH ?? "").split(delimiter),
    ...extraFolders,
  ];
  return folders
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find((path) => existsSync(path));
}

export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM ??
    findProgram(
      ["chromium", "chromium-browser", "google-chrome", "Google Chrome"],
      ["/Applications/Google Chrome.app/Contents/MacOS"],
    )
  );
}
