import { existsSync, statSync } from "node:fs";
import {
  appendFile,
  cp,
  mkdtemp,
  readFile,
  rm,
  writeFile,
} from "node:fs/promises";
import { createServer, request } from "node:http";
import { request as secureRequest } from "node:https";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { extname, join } from "node:path";
import { onTestFinished } from "vitest";
import { writeServiceWorker } from "../../../scripts/writeServiceWorker";

const BUILT = join(import.meta.dirname, "../../dist");
const TYPES: Record<string, string> = {
  ".html": "text/html",
  ".js": "text/javascript",
  ".css": "text/css",
};

/** A part of that release which the app has not loaded yet. */
export const partOf = (release: string): string => `/app/_expo/${release}.js`;

/** The same API behind an address whose web app can be replaced by another release. */
export async function serveReleases(
  apiUrl: string,
): Promise<{ url: string; publish(release: string): Promise<void> }> {
  const folder = await mkdtemp(join(tmpdir(), "chairtime-releases-"));
  let current = "";
  const server = createServer((incoming, reply) => {
    const { url = "", method, headers } = incoming;
    if (!url.startsWith("/app/")) {
      const forwarded = (apiUrl.startsWith("https:") ? secureRequest : request)(
        apiUrl + url,
        { method, headers: { ...headers, host: new URL(apiUrl).host } },
        (answer) =>
          answer.pipe(reply.writeHead(answer.statusCode!, answer.headers)),
      );
      return void incoming.pipe(forwarded.on("error", () => reply.destroy()));
    }
    const wanted = join(current, new URL(url, apiUrl).pathname.slice(4));
    const found = existsSync(wanted) && statSync(wanted).isFile();
    const file = found ? wanted : join(current, "index.html");
    reply.setHeader(
      "Content-Type",
      TYPES[extname(file)] ?? "application/octet-stream",
    );
    void readFile(file).then((body) => reply.end(body));
  });
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));
  onTestFinished(async () => {
    server.close().closeAllConnections();
    await rm(folder, { recursive: true });
  });

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async publish(release) {
      const files = join(folder, release);
      await cp(BUILT, files, { recursive: true });
      await writeFile(join(files, partOf(release).slice(4)), `// ${release}`);
      await appendFile(
        join(files, "index.html"),
        `<i data-release="${release}"></i>`,
      );
      await writeServiceWorker(files);
      current = files;
    },
  };
}
