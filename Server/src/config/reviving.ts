import type { Driver } from "./driver";

/** A start takes the process's whole attention for a second or so. */
const PAUSE_MS = 3000;

interface Listener {
  channel: string;
  onPayload: (payload: string) => void;
  onGap: () => void;
  stop: () => Promise<void>;
}

/**
 * Does for the embedded database what a PostgreSQL server does for itself: starts it again after a crash.
 * Until a start succeeds, each use fails with the reason.
 */
export async function reviving(
  open: (onCrash: (error: Error) => void) => Promise<Driver>,
): Promise<Driver> {
  const listeners = new Set<Listener>();
  let current: Promise<Driver>;
  let down = false;
  let closed = false;
  let retry: NodeJS.Timeout | undefined;

  function goDown(error: Error): void {
    down = true;
    current = Promise.reject(error);
    current.catch(() => undefined);
    clearTimeout(retry);
    if (!closed) retry = setTimeout(revive, PAUSE_MS).unref();
  }

  async function reopen(): Promise<Driver> {
    const driver = await open(goDown);
    down = false;
    for (const listener of listeners) {
      const { channel, onPayload, onGap } = listener;
      listener.stop = await driver.listen(channel, onPayload, onGap);
      onGap();
    }
    return driver;
  }

  function revive(): void {
    current = reopen();
    current.catch(goDown);
  }

  await (current = open(goDown));
  return {
    embedded: true,
    query: async (...statement) => (await current).query(...statement),
    script: async (text) => (await current).script(text),
    transaction: async (work) => (await current).transaction(work),
    async listen(channel, onPayload, onGap) {
      const stop = await (await current).listen(channel, onPayload, onGap);
      const listener: Listener = { channel, onPayload, onGap, stop };
      listeners.add(listener);
      return async () => {
        listeners.delete(listener);
        if (!down) await listener.stop();
      };
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await current.then(
        (driver) => driver.close(),
        () => undefined,
      );
    },
  };
}
