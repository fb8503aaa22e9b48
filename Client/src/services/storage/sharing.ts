import { Mutex } from "async-mutex";

// A phone runs one copy of the app, so only its own tasks take turns.
const turns = new Map<string, Mutex>();

export function exclusively<Result>(
  name: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const mutex = turns.get(name) ?? new Mutex();
  turns.set(name, mutex);
  return mutex.runExclusive(work);
}

export function tellOtherTabs(_news: string): void {}

export function onOtherTabs(_news: string, _listener: () => void): () => void {
  return () => {};
}
