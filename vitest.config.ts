import { availableParallelism } from "node:os";
import { defineConfig, type TestProjectConfiguration } from "vitest/config";

/** A server where the tests may create and drop databases of their own. */
const postgresUrl = process.env.TEST_DATABASE_URL;

function serverProject(
  name: string,
  folders: string[],
): TestProjectConfiguration {
  return {
    test: {
      name,
      include: folders.map((folder) => `Server/test/${folder}/*.test.ts`),
      globalSetup: `Server/test/support/${name}Template.ts`,
      // Each file has its own database, so a worker can keep its modules loaded.
      isolate: false,
      testTimeout: 180_000,
      hookTimeout: 180_000,
    },
  };
}

export default defineConfig({
  test: {
    // The default leaves one core idle, which on two cores is half of them.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      {
        test: {
          name: "contract",
          include: ["Contract/src/**/*.test.ts"],
          isolate: false,
          testTimeout: 60_000,
        },
      },
      serverProject("embedded", ["api", "process"]),
      ...(postgresUrl ? [serverProject("postgres", ["api", "postgres"])] : []),
    ],
  },
});
