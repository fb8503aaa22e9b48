// A browser's tabs share one store.
const channel = new BroadcastChannel("chairtime");

export async function exclusively<Result>(
  name: string,
  work: () => Promise<Result>,
): Promise<Result> {
  return navigator.locks.request(`chairtime.${name}`, work);
}

export function tellOtherTabs(news: string): void {
  channel.postMessage(news);
}

export function onOtherTabs(news: string, listener: () => void): () => void {
  const hear = ({ data }: MessageEvent): void =>
    void (data === news && listener());
  channel.addEventListener("message", hear);
  return () => channel.removeEventListener("message", hear);
}
