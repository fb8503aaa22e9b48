import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { open } from "node:fs/promises";
import { pipeline as connect, type Writable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import tar from "tar-stream";
import { OperatorError } from "../operatorError";

const TAR_BLOCK = 512;
const READ_BYTES = 1024 * 1024;

export interface Entry {
  name: string;
  bytes: Uint8Array;
}

export type AddEntry = (entry: Entry) => Promise<void>;

/** One block after the archive's end, which `tar` ignores. It covers every byte before it. */
function sealFor(digest: string): Buffer {
  return Buffer.from(`\nchairtime sha256 ${digest}\n`.padStart(TAR_BLOCK));
}

/** Writes a sealed tar archive, and leaves `output` open. `add` waits for room there. */
export async function writeArchive<T>(
  output: Writable,
  fill: (add: AddEntry) => Promise<T>,
): Promise<T> {
  const pack = tar.pack();
  const hash = createHash("sha256");
  const written = pipeline(
    pack as AsyncIterable<Uint8Array>,
    async function* (chunks: AsyncIterable<Uint8Array>) {
      for await (const chunk of chunks) {
        hash.update(chunk);
        yield chunk;
      }
      yield sealFor(hash.digest("hex"));
    },
    output,
    { end: false },
  );
  const add: AddEntry = ({ name, bytes }) =>
    new Promise((resolve, reject) => {
      pack
        .entry({ name, mode: 0o600, size: bytes.length }, (error) =>
          error ? reject(error) : resolve(),
        )
        .on("error", reject)
        .end(bytes);
    });
  const [result] = await Promise.all([
    fill(add).then(
      (filled) => (pack.finalize(), filled),
      (error: Error) => (pack.destroy(error), Promise.reject(error)),
    ),
    written,
  ]);
  return result;
}

/** Reads the whole file and checks its seal. Returns the length of the archive within it. */
async function checkSeal(path: string): Promise<number> {
  const file = await open(path);
  try {
    const length = (await file.stat()).size - TAR_BLOCK;
    if (length > 0) {
      const seal = Buffer.alloc(TAR_BLOCK);
      await file.read(seal, 0, TAR_BLOCK, length);
      const hash = createHash("sha256");
      for await (const chunk of file.createReadStream({
        start: 0,
        end: length - 1,
        highWaterMark: READ_BYTES,
        autoClose: false,
      }))
        hash.update(chunk as Buffer);
      if (seal.equals(sealFor(hash.digest("hex")))) return length;
    }
  } finally {
    await file.close();
  }
  throw new OperatorError(
    `${path} is damaged or incomplete, or is not a Chairtime backup. Nothing was changed.`,
  );
}

/** Yields nothing until the whole file has proved sound. */
export async function* readArchive(path: string): AsyncGenerator<Entry, void> {
  const end = (await checkSeal(path)) - 1;
  const entries = tar.extract();
  // A failure on either side reaches the loop below.
  connect(
    createReadStream(path, { end, highWaterMark: READ_BYTES }),
    entries,
    () => undefined,
  );
  for await (const entry of entries)
    yield { name: entry.header.name, bytes: await buffer(entry) };
}
