import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";
import { onTestFinished } from "vitest";
import { findProgram } from "../../../scripts/tools";

const PATIENCE_MS = 120_000;

export function requireProgram(name: string, product: string): string {
  const path = findProgram([name]);
  if (!path) throw new Error(`Put ${name}, from ${product}, on the PATH.`);
  return path;
}

/** Runs until it is stopped or the test ends. It inherits no settings. */
export function startProgram(
  path: string,
  args: string[],
  env = {},
  cwd?: string,
) {
  const child = spawn(path, args, { env, cwd });
  const closed = once(child, "close");
  const program = {
    output: "",
    async stop(signal: NodeJS.Signals = "SIGKILL") {
      child.kill(signal);
      return (await closed)[0];
    },
    /** Repeats `check` until it passes. Fails with the program's output if that ends first. */
    async until(check: () => unknown) {
      for (const start = Date.now(); ; await delay(200)) {
        try {
          return await check();
        } catch (cause) {
          if (child.exitCode !== null || Date.now() - start > PATIENCE_MS)
            throw new Error(`${path} did not come up:\n${program.output}`, {
              cause,
            });
        }
      }
    },
  };
  for (const stream of [child.stdout, child.stderr])
    stream.on("data", (text) => (program.output += text));
  onTestFinished(() => program.stop());
  return program;
}
