export function onAnyInput(listener: () => void): () => void {
  const stop = new AbortController();
  for (const type of ["pointerdown", "keydown", "wheel"])
    addEventListener(type, listener, {
      capture: true,
      passive: true,
      signal: stop.signal,
    });
  return () => stop.abort();
}

export function onKey(listener: (key: string) => void): () => void {
  const pressed = ({ key, repeat }: KeyboardEvent): void => {
    if (!repeat) listener(key);
  };
  addEventListener("keydown", pressed, true);
  return () => removeEventListener("keydown", pressed, true);
}
