/** A client opens a WebSocket here and sends its bearer token as the first message. */
export const LIVE_PATH = "/live";

/** The close code for a sign-in that is not, or no longer, good. */
export const LIVE_SIGNED_OUT = 4401;

/** The server speaks at least this often, so a longer silence means a dead connection. */
export const LIVE_HEARTBEAT_MS = 25_000;

/** What to read again. It never carries a record's content, and an empty one is a heartbeat. */
export interface LiveMessage {
  everything?: true;
  sessions?: string[];
  cases?: string[];
  /** The user's own notices, or what waits for them. */
  mine?: true;
  /** The user's own procedure drafts. */
  drafts?: true;
}
