import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, vi } from "vitest";
import type { App } from "./app";
import { PATIENCE_MS } from "./matchers";

/** Every value in the browser's two stores, as text, by key. */
export function storedIn({ page }: App): Promise<Record<string, string>> {
  return page.evaluate(async () => {
    const done = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(
        (resolve) => (request.onsuccess = () => resolve(request.result)),
      );
    const stored: Record<string, string> = {};
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name!));
      if (database.objectStoreNames.contains("sealed")) {
        const store = database.transaction("sealed").objectStore("sealed");
        const [keys, values] = await Promise.all([
          done(store.getAllKeys()),
          done(store.getAll()),
        ]);
        keys.forEach(
          (key, index) =>
            (stored[String(key)] = new TextDecoder("latin1").decode(
              values[index],
            )),
        );
      }
      database.close();
    }
    return stored;
  });
}

/** Waits until the app has stopped fetching ahead. */
export async function fetchedAhead(app: App): Promise<void> {
  let before = "";
  await vi.waitUntil(
    async () => {
      const keys = Object.keys(await storedIn(app));
      const [last, now] = [before, (before = keys.join())];
      return keys.length > 10 && last === now;
    },
    { timeout: 3 * PATIENCE_MS, interval: 1500 },
  );
}

export async function readyForOffline(app: App): Promise<void> {
  await app.installed();
  await fetchedAhead(app);
}

export async function goOffline(app: App): Promise<void> {
  await app.page.context().setOffline(true);
  await expect(app.text(/^Offline/)).toBeVisible();
}

export async function reconnect(app: App): Promise<void> {
  await app.page.context().setOffline(false);
  await expect(app.text(/^Offline/)).not.toBeVisible();
}

export async function addPhoto(app: App, caption: string): Promise<void> {
  await app.tap("Add photo");
  await app.chooseFiles(app.dialog.button("Library"), {
    name: "after.png",
    mimeType: "image/png",
    buffer: await readFile(
      join(import.meta.dirname, "../../public/logo/icon.png"),
    ),
  });
  await app.dialog.fill({ "Caption of photo 1": caption });
  await app.dialog.tap("Add 1 photo");
}
