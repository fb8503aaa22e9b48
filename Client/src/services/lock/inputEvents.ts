// A device has no such global events. There, `Lockable` reports touches and `InputBox` typing.
export function onAnyInput(_listener: () => void): () => void {
  return () => undefined;
}

export function onKey(_listener: (key: string) => void): () => void {
  return () => undefined;
}
