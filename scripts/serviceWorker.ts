/// <reference lib="webworker" />
// Runs in the browser. It keeps the app's own files, and leaves every other request to the network.
import { cacheNames, clientsClaim, setCacheNameDetails } from "workbox-core";
import {
  createHandlerBoundToURL,
  type PrecacheEntry,
  precacheAndRoute,
} from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";

declare const self: ServiceWorkerGlobalScope;
declare const RELEASE: string;
declare const FILES: PrecacheEntry[];

const PREFIX = "chairtime";
/** A tab that was opened before a release goes on running its own, and may yet load a part of it. */
const EARLIER_RELEASES_KEPT = 2;

async function dropOldReleases(): Promise<void> {
  const earlier = (await caches.keys()).filter(
    (name) => name.startsWith(PREFIX) && name !== cacheNames.precache,
  );
  await Promise.all(
    earlier.slice(0, -EARLIER_RELEASES_KEPT).map((name) => caches.delete(name)),
  );
}

setCacheNameDetails({ prefix: PREFIX, suffix: RELEASE });
precacheAndRoute(FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL("/app/index.html")));
registerRoute(
  /\/app\/(_expo|assets)\//,
  async ({ request }) =>
    (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
);

self.addEventListener("install", () => void self.skipWaiting());
self.addEventListener("activate", (event) =>
  event.waitUntil(dropOldReleases()),
);
clientsClaim();
