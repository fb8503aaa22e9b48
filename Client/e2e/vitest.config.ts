import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

const shared = {
  setupFiles: "support/matchers.ts",
  // A worker keeps its browser from file to file.
  isolate: false,
  testTimeout: process.env.JOURNEY_SERVER ? 420_000 : 180_000,
  hookTimeout: 180_000,
  expect: { poll: { timeout: 20_000 } },
};

export default defineConfig({
  root: import.meta.dirname,
  test: {
    globalSetup: "support/standIn.ts",
    projects: [
      {
        test: {
          ...shared,
          name: "journeys",
          include: ["journeys/*.test.ts"],
          maxWorkers: Math.min(availableParallelism(), 3),
        },
      },
      {
        // These switch the server's faults or the school's rules, which every other journey would feel.
        test: {
          ...shared,
          name: "alone",
          include: ["alone/*.test.ts"],
          maxWorkers: 1,
          sequence: { groupOrder: 1 },
        },
      },
    ],
  },
});
