import { defineConfig } from "vitest/config";

export default defineConfig({
  root: import.meta.dirname,
  test: {
    include: ["*.drill.ts"],
    // Each drill is a load of its own.
    maxWorkers: 1,
    reporters: "verbose",
    testTimeout: 30 * 60_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
