// Starts the stand-in on the local network, and Expo's development server pointed at it.
import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { createInterface } from "node:readline";

const EXPO = createRequire(import.meta.url).resolve("expo/bin/cli");

function startExpo(server: URL): void {
  const expo = spawn(
    process.execPath,
    [EXPO, "start", "--go", ...process.argv.slice(2)],
    {
      cwd: "Client",
      stdio: "inherit",
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: "1",
        EXPO_PUBLIC_API_URL: server.origin,
        REACT_NATIVE_PACKAGER_HOSTNAME: server.hostname,
      },
    },
  );
  expo.on("exit", () => standIn.kill());
  standIn.on("exit", () => expo.kill());
}

const standIn = spawn(
  process.execPath,
  ["Server/dist/cli/chairtime.js", "stand-in", "--lan"],
  {
    stdio: ["ignore", "pipe", "inherit"],
  },
);
standIn.on("exit", (code) => (process.exitCode = code ?? 0));
for (const signal of ["SIGINT", "SIGTERM"])
  process.on(signal, () => standIn.kill());

for await (const line of createInterface(standIn.stdout)) {
  console.log(line);
  const [, address] = /running at (\S+)/.exec(line) ?? [];
  if (address) startExpo(new URL(address));
}
