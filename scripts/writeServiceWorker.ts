import { createHash } from "node:crypto";
import { join } from "node:path";
import { build } from "esbuild";
import { getManifest } from "workbox-build";

/** Adds sw.js to a built web app. It lists every file, so that any change to one is a new release. */
export async function writeServiceWorker(webApp: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: webApp,
    globPatterns: ["**/*"],
    globIgnores: [
      "**/*.{br,gz}",
      "sw.js",
      "metadata.json",
      "logo/{icon,mark}.png",
    ],
    modifyURLPrefix: { "": "/app/" },
    dontCacheBustURLsMatching: /^\/app\/(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));

  const files = JSON.stringify(manifestEntries);
  const release = createHash("sha256").update(files).digest("hex").slice(0, 16);
  await build({
    entryPoints: [join(import.meta.dirname, "serviceWorker.ts")],
    outfile: join(webApp, "sw.js"),
    bundle: true,
    minify: true,
    target: "es2020",
    define: {
      FILES: files,
      RELEASE: JSON.stringify(release),
      "process.env.NODE_ENV": '"production"',
    },
  });
}
