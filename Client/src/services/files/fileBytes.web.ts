export async function readBytes(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

/** A browser leaves no copy to delete. */
export const takeBytes = readBytes;

export async function lendAsFile<Result>(
  bytes: Uint8Array,
  borrow: (uri: string) => Promise<Result>,
): Promise<Result> {
  const uri = URL.createObjectURL(new Blob([bytes as BlobPart]));
  return borrow(uri).finally(() => URL.revokeObjectURL(uri));
}
