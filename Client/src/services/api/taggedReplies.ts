interface Tagged {
  etag: string;
  data: unknown;
}

const KEPT = 60;

/** The latest replies by address, so that the server need only say that one is unchanged. */
const replies = new Map<string, Tagged>();

export function lastReply(url: string): Tagged | undefined {
  return replies.get(url);
}

export function keepReply(url: string, reply: Tagged): void {
  replies.delete(url);
  replies.set(url, reply);
  if (replies.size > KEPT) replies.delete(replies.keys().next().value ?? "");
}

export function forgetReplies(): void {
  replies.clear();
}
