import { hash } from "node:crypto";
import { constants } from "node:zlib";
import compress from "@fastify/compress";
import type { FastifyInstance, FastifyReply } from "fastify";

/** Compressing a smaller reply, such as a case, costs the server more than it spares a warm connection. */
const COMPRESS_FROM_BYTES = 50_000;
/** Up to here compressing takes about a millisecond, which is less than handing it to another thread costs. */
const COMPRESS_AT_ONCE_BYTES = 500_000;

function isJsonRead(reply: FastifyReply): boolean {
  return (
    reply.request.method === "GET" &&
    reply.statusCode === 200 &&
    String(reply.getHeader("content-type")).startsWith("application/json")
  );
}

/**
 * Spares a slow network. The tag is a hash of the finished reply, so a 304 has passed the same
 * permission check and left the same audit row as a 200, and cannot be stale.
 */
export async function keepRepliesSmall(app: FastifyInstance): Promise<void> {
  app.addHook("onSend", (request, reply, payload, done) => {
    if (typeof payload !== "string" || !isJsonRead(reply))
      return done(null, payload);
    const bytes = Buffer.from(payload);
    // Weak, since it stands for every encoding. A proxy may strip or add that mark.
    const tag = `"${hash("sha256", bytes, "base64url").slice(0, 22)}"`;
    void reply.header("etag", `W/${tag}`);
    if (!request.headers["if-none-match"]?.includes(tag))
      return done(null, bytes);
    void reply.code(304).removeHeader("content-type");
    done(null, null);
  });
  await app.register(compress, {
    globalDecompression: false,
    threshold: COMPRESS_FROM_BYTES,
    syncThreshold: COMPRESS_AT_ONCE_BYTES,
    encodings: ["br", "gzip"],
    // The quickest levels, since every reply is compressed afresh.
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: 1 },
  });
}
