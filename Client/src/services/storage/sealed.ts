import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
} from "expo-crypto";
import type { ByteStore } from "./byteStore";

/** Encrypts with AES-GCM. Only bytes cross to the library, since on Android it takes no base64 there. */
export function sealed(store: ByteStore, deviceKey: string): ByteStore {
  const secret = AESEncryptionKey.import(deviceKey, "hex");
  return {
    ...store,
    async read(key) {
      const bytes = await store.read(key);
      return (
        bytes &&
        aesDecryptAsync(AESSealedData.fromCombined(bytes), await secret)
      );
    },
    async write(key, bytes) {
      const locked = await aesEncryptAsync(bytes, await secret);
      await store.write(key, await locked.combined());
    },
  };
}
