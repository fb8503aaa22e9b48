import AsyncStorage from "@react-native-async-storage/async-storage";
import { fromByteArray, toByteArray } from "base64-js";
import { Directory, File, Paths } from "expo-file-system";
import type { ByteStore } from "./byteStore";

export const recordStore: ByteStore = {
  keys: async (prefix) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  async read(key) {
    const text = await AsyncStorage.getItem(key);
    return text === null ? undefined : toByteArray(text);
  },
  write: (key, bytes) => AsyncStorage.setItem(key, fromByteArray(bytes)),
  async remove(keys) {
    // Android refuses an empty list.
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};

/** Not the cache folder, which the system empties when it is short of space. */
function photoFolder(): Directory {
  const folder = new Directory(Paths.document, "draft-photos");
  folder.create({ idempotent: true });
  return folder;
}

/** Files, since Android cannot read back a stored value of more than 2 MB. */
export const photoStore: ByteStore = {
  keys: async (prefix) =>
    photoFolder()
      .list()
      .map(({ name }) => name)
      .filter((name) => name.startsWith(prefix)),
  async read(key) {
    const file = new File(photoFolder(), key);
    return file.exists ? file.bytes() : undefined;
  },
  write: async (key, bytes) => new File(photoFolder(), key).write(bytes),
  async remove(keys) {
    for (const key of keys) {
      const file = new File(photoFolder(), key);
      if (file.exists) file.delete();
    }
  },
};
