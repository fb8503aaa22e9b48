import { S3mini } from "s3mini";
import type { BucketSettings } from "../../config/settings";
import { Problem } from "../problem";
import type { Shelf } from "./shelf";

const TIMEOUT_MS = 30_000;
const PAGE_SIZE = 1000;

/** The user is told to try again. The log and the operator get the cause. */
function unavailable(cause: unknown): never {
  throw Object.assign(
    new Problem(
      503,
      "unavailable",
      "The photo store is not available. Please try again.",
    ),
    { cause },
  );
}

export function bucketShelf({
  url,
  region,
  accessKey,
  secretKey,
}: BucketSettings): Shelf {
  const bucket = new S3mini({
    endpoint: url,
    region,
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    requestAbortTimeout: TIMEOUT_MS,
  });

  return {
    put: (key, bytes) =>
      bucket
        .putObject(key, bytes)
        .then((reply) => reply.body?.cancel(), unavailable),
    async get(key) {
      const bytes = await bucket.getObjectArrayBuffer(key).catch(unavailable);
      if (bytes) return Buffer.from(bytes);
      throw Object.assign(new Error(`The bucket has no ${key}`), {
        code: "ENOENT",
      });
    },
    delete: async (key) =>
      void (await bucket.deleteObject(key).catch(unavailable)),
    async *keysUnder(prefix) {
      let next: string | undefined;
      do {
        const page = await bucket
          .listObjectsPaged("/", prefix, PAGE_SIZE, next)
          .catch(unavailable);
        if (!page?.objects) unavailable(new Error("There is no such bucket"));
        for (const { Key } of page.objects) yield Key;
        next = page.nextContinuationToken;
      } while (next);
    },
  };
}
