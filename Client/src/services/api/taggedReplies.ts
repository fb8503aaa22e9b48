import { lru } from "tiny-lru";

const KEPT = 60;

/** The latest replies by address, so that the server need only say that one is unchanged. */
export const taggedReplies = lru<{ etag: string; data: unknown }>(KEPT);
