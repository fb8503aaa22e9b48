// A phone runs one copy of the app, so only its own tasks take turns.
const turns = new Map<string, Promise<unknown>>();

export function exclusively<Result>(
  name: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const result = (turns.get(name) ?? Promise.resolve()).then(work);
  turns.set(
    name,
    result.catch(() => undefined),
  );
  return result;
}

export function tellOtherTabs(_news: string): void {}

export function onOtherTabs(_news: string, _listener: () => void): () => void {
  return () => {};
}
