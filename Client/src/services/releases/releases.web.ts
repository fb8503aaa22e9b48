const CHECK_EVERY_MS = 60 * 60_000;

/** Installs the service worker, and tells when it holds a newer release than this page runs. */
export function watchReleases(onReady: () => void): () => void {
  // A browser offers it only over https and on localhost.
  if (__DEV__ || !("serviceWorker" in navigator)) return () => undefined;

  const workers = navigator.serviceWorker;
  const stop = new AbortController();
  const { signal } = stop;
  let installed = Boolean(workers.controller);
  workers.addEventListener(
    "controllerchange",
    () => {
      if (installed) onReady();
      installed = true;
    },
    { signal },
  );

  // Offline this fails, and is tried again on the next occasion.
  const check = (): void =>
    void workers
      .register("/app/sw.js")
      .then((registration) => registration.update())
      .catch(() => undefined);
  check();
  const timer = setInterval(check, CHECK_EVERY_MS);
  addEventListener("online", check, { signal });
  document.addEventListener("visibilitychange", check, { signal });
  return () => {
    clearInterval(timer);
    stop.abort();
  };
}

/** The browser asks first if a form holds something unsaved. */
export function startNewRelease(): void {
  location.reload();
}
