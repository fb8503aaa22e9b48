import { spawnSync } from "node:child_process";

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
