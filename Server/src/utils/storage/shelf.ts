/** Where photo files lie: a folder or a bucket. Both use the same keys, so a plain copy moves them from one to the other. */
export interface Shelf {
  /** Durable once it resolves. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Fails with the code ENOENT where there is no such file. */
  get(key: string): Promise<Uint8Array>;
  /** A file that is already gone is no error. */
  delete(key: string): Promise<void>;
  keysUnder(prefix: string): AsyncIterable<string>;
}
