import { type ByteStore, jsonBytes, readText } from "../storage/byteStore";
import { type Draft, DRAFT_FORMAT } from "./draft";

export interface ShelfParts {
  userId: string;
  records: ByteStore;
  photos: ByteStore;
  /** Frees whatever matters less than a draft. */
  makeRoom(): Promise<void>;
}

/** One user's drafts and photos on this device. What the disk will not take stays in memory, and is tried again. */
export class DraftShelf {
  private readonly unwritten = new Map<
    string,
    { store: ByteStore; bytes: Uint8Array }
  >();
  private readonly prefix: string;

  constructor(private readonly parts: ShelfParts) {
    this.prefix = `chairtime.draft.${parts.userId}.`;
  }

  private async write(
    store: ByteStore,
    name: string,
    bytes: Uint8Array,
  ): Promise<void> {
    const attempt = (): Promise<void> => store.write(this.prefix + name, bytes);
    try {
      await attempt().catch(() => this.parts.makeRoom().then(attempt));
      this.unwritten.delete(name);
    } catch {
      // `isSafe` reports it.
      this.unwritten.set(name, { store, bytes });
    }
  }

  private remove(store: ByteStore, name: string): Promise<void> {
    this.unwritten.delete(name);
    return store.remove([this.prefix + name]);
  }

  async writeWhatWaits(): Promise<void> {
    for (const [name, { store, bytes }] of [...this.unwritten])
      await this.write(store, name, bytes);
  }

  /** Whether all of it would outlast the app. */
  isSafe({ id, photos }: Draft): boolean {
    return ![id, ...photos.map(({ key }) => key)].some((name) =>
      this.unwritten.has(name),
    );
  }

  /** A later release's draft is left alone, for when that release runs again. */
  async get(id: string): Promise<Draft | undefined> {
    const waiting = this.unwritten.get(id)?.bytes;
    const text = waiting
      ? new TextDecoder().decode(waiting)
      : await readText(this.parts.records, this.prefix + id);
    const draft = text ? (JSON.parse(text) as Draft) : undefined;
    if (draft && draft.format !== DRAFT_FORMAT)
      throw new Error("This draft is from a later release.");
    return draft;
  }

  /** Oldest first. One that cannot be read does not keep the others back. */
  async all(): Promise<Draft[]> {
    const { records } = this.parts;
    const ids = new Set([
      ...(await records.keys(this.prefix).catch(() => [])).map((key) =>
        key.slice(this.prefix.length),
      ),
      ...[...this.unwritten]
        .filter(([, { store }]) => store === records)
        .map(([id]) => id),
    ]);
    const drafts = await Promise.all(
      [...ids].map((id) => this.get(id).catch(() => undefined)),
    );
    return drafts
      .filter((draft) => draft !== undefined)
      .sort((one, other) => one.begunAt - other.begunAt);
  }

  put(draft: Draft): Promise<void> {
    return this.write(this.parts.records, draft.id, jsonBytes(draft));
  }

  drop(id: string): Promise<void> {
    return this.remove(this.parts.records, id);
  }

  async getPhoto(key: string): Promise<Uint8Array | undefined> {
    return (
      this.unwritten.get(key)?.bytes ??
      this.parts.photos.read(this.prefix + key)
    );
  }

  putPhoto(key: string, bytes: Uint8Array): Promise<void> {
    return this.write(this.parts.photos, key, bytes);
  }

  dropPhoto(key: string): Promise<void> {
    return this.remove(this.parts.photos, key);
  }
}
