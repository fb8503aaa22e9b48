import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { type ByteStore, jsonBytes, readText } from "../storage/byteStore";
import { recordStore } from "../storage/deviceStores";
import { sealed } from "../storage/sealed";
import { exclusively } from "../storage/sharing";

const PREFIX = "chairtime.read.";
/** Raise it when a reply changes shape. What earlier releases stored is then never found, and ages out. */
const FORMAT = 1;

export const STORED_LIMITS = {
  reads: 500,
  bytes: 8_000_000,
  /** In base64 still half of the 2 MB that Android can read back. */
  bytesEach: 750_000,
};

export interface StoredReads {
  recall(name: string): Promise<{ data: unknown; savedAt: number } | undefined>;
  keep(name: string, data: unknown): Promise<void>;
  /** Removes that read, and with `recordId` every other that shows the record. */
  evict(name: string, recordId?: string): Promise<void>;
}

interface Slot {
  key: string;
  hash: string;
  savedAt: number;
  size: number;
}

/** A key holds its value's age and size, so the store is its own index. Latest first. */
async function slots(): Promise<Slot[]> {
  return (await recordStore.keys(PREFIX))
    .map((key) => {
      const [hash = "", savedAt, size] = key.slice(PREFIX.length).split(".");
      return { key, hash, savedAt: Number(savedAt), size: Number(size) };
    })
    .sort((one, other) => other.savedAt - one.savedAt);
}

/** The keys that must go to make room for a new value of that read. */
function displaced(all: Slot[], hash: string, size: number): string[] {
  let [reads, bytes] = [1, size];
  return all
    .filter(
      (slot) =>
        slot.hash === hash ||
        ++reads > STORED_LIMITS.reads ||
        (bytes += slot.size) > STORED_LIMITS.bytes,
    )
    .map(({ key }) => key);
}

/** The server has all of this, so a store that is full or damaged only means that a screen needs a connection. */
function ifPossible<Result>(
  work: Promise<Result>,
): Promise<Result | undefined> {
  return work.catch(() => undefined);
}

let current: StoredReads | undefined;

function storedReadsIn(store: ByteStore, deviceKey: string): StoredReads {
  // A read's name may hold what was typed into a search.
  const hashOf = (name: string): Promise<string> =>
    digestStringAsync(
      CryptoDigestAlgorithm.SHA256,
      `${FORMAT} ${deviceKey} ${name}`,
    );
  const inTurn = <Result>(
    name: string,
    work: (hash: string, all: Slot[]) => Promise<Result>,
  ): Promise<Result | undefined> =>
    ifPossible(
      exclusively("reads", async () =>
        current === reads ? work(await hashOf(name), await slots()) : undefined,
      ),
    );

  const reads: StoredReads = {
    recall: (name) =>
      inTurn(name, async (hash, all) => {
        const slot = all.find((each) => each.hash === hash);
        const text = slot && (await readText(store, slot.key));
        return slot && text
          ? { data: JSON.parse(text) as unknown, savedAt: slot.savedAt }
          : undefined;
      }),
    keep: (name, data) =>
      inTurn(name, async (hash, all) => {
        const bytes = jsonBytes(data);
        const fits = bytes.length <= STORED_LIMITS.bytesEach;
        const key = `${PREFIX}${hash}.${Date.now()}.${bytes.length}`;
        try {
          if (fits) await store.write(key, bytes);
        } finally {
          await store.remove(
            displaced(all, hash, fits ? bytes.length : 0).filter(
              (old) => old !== key,
            ),
          );
        }
      }),
    evict: (name, recordId) =>
      inTurn(name, async (hash, all) => {
        for (const slot of all)
          if (
            slot.hash === hash ||
            (recordId &&
              (await ifPossible(readText(store, slot.key)))?.includes(recordId))
          )
            await store.remove([slot.key]);
      }),
  };
  return reads;
}

/** The signed-in user's. One that is kept past their sign-out does nothing. */
export function storedReads(): StoredReads | undefined {
  return current;
}

export function openStoredReads(deviceKey: string): void {
  current = storedReadsIn(sealed(recordStore, deviceKey), deviceKey);
}

export async function emptyStoredReads(): Promise<void> {
  await ifPossible(
    exclusively("reads", async () =>
      recordStore.remove(await recordStore.keys(PREFIX)),
    ),
  );
}

export function wipeStoredReads(): Promise<void> {
  current = undefined;
  return emptyStoredReads();
}
