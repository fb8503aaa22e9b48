import { createHash } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { build } from "esbuild";
import manifest from "../package.json";
import { run } from "./tools";

const STAMPS = "node_modules/.cache/chairtime";
const SHARED_INPUTS = ["package-lock.json", "scripts/build.ts", "Contract/src"];

function filesIn(path: string): string[] {
  return statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesIn(join(path, name)))
    : [path];
}

async function whenStale(
  name: string,
  output: string,
  inputs: string[],
  make: () => Promise<unknown> | void,
): Promise<void> {
  const hash = createHash("sha256");
  for (const file of [...SHARED_INPUTS, ...inputs].flatMap(filesIn))
    if (!file.includes(".test.")) hash.update(file).update(readFileSync(file));
  const [stamp, wanted] = [join(STAMPS, name), hash.digest("hex")];
  if (
    existsSync(output) &&
    existsSync(stamp) &&
    readFileSync(stamp, "utf8") === wanted
  )
    return;

  console.error(`Building the ${name}.`);
  for (const stale of [stamp, output])
    rmSync(stale, { recursive: true, force: true });
  await make();
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, wanted);
}

await whenStale("server", "Server/dist", ["Server/src"], () =>
  build({
    entryPoints: ["Server/src/cli/chairtime.ts"],
    outdir: "Server/dist/cli",
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    external: Object.keys(manifest.dependencies),
  }),
);

if (process.argv.includes("--server-only")) process.exit(0);

const WEB_INPUTS = [
  "src",
  "public",
  "app.config.ts",
  "babel.config.js",
  "metro.config.js",
  "tailwind.config.js",
  "global.css",
];
await whenStale(
  "web app",
  "Client/dist",
  [
    ...WEB_INPUTS.map((path) => join("Client", path)),
    "scripts/serviceWorker.ts",
    "scripts/writeServiceWorker.ts",
  ],
  async () => {
    run("expo export --platform web", {
      cwd: "Client",
      toStderr: true,
      env: { NODE_ENV: "production" },
    });
    const { writeServiceWorker } = await import("./writeServiceWorker");
    await writeServiceWorker("Client/dist");
    for (const file of filesIn("Client/dist").filter((path) =>
      /\.(js|css|html)$/.test(path),
    )) {
      const text = readFileSync(file);
      writeFileSync(
        `${file}.br`,
        brotliCompressSync(text, {
          params: { [constants.BROTLI_PARAM_QUALITY]: 10 },
        }),
      );
      writeFileSync(`${file}.gz`, gzipSync(text));
    }
  },
);
