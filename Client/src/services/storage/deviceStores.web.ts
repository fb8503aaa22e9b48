import { createStore, delMany, get, keys, set } from "idb-keyval";
import type { ByteStore } from "./byteStore";

function database(name: string): ByteStore {
  const store = createStore(name, "sealed");
  return {
    keys: async (prefix) =>
      (await keys<string>(store)).filter((key) => key.startsWith(prefix)),
    read: (key) => get<Uint8Array>(key, store),
    write: (key, bytes) => set(key, bytes, store),
    remove: (names) => delMany(names, store),
  };
}

export const recordStore = database("chairtime.records");
export const photoStore = database("chairtime.photos");
