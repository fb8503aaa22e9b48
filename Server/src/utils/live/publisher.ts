import { sql } from "drizzle-orm";
import type { Logger } from "pino";
import type { Db } from "../../config/database";
import { loggable } from "../loggable";

export const LIVE_CHANNEL = "chairtime_live";
const GATHER_MS = 50;
/** A notification holds under 8,000 bytes. */
const TOPICS_PER_NOTIFICATION = 150;

/** A topic is "*", or a kind and an id: session, board, case, user or access. */
export interface Announcement {
  schoolId: string;
  topics: string[];
}

export interface Publisher {
  publish(schoolId: string, topics: string[]): void;
  flush(): Promise<void>;
}

/** Sends after the commit and in batches. A NOTIFY inside each write would make all commits take turns. */
export function createPublisher(db: Db, log: Logger): Publisher {
  let gathered = new Map<string, Set<string>>();
  let timer: NodeJS.Timeout | undefined;

  let sent = Promise.resolve();

  /** Resolves once this batch and every earlier one has gone out. */
  function flush(): Promise<void> {
    return (sent = sent.then(sendGathered));
  }

  async function sendGathered(): Promise<void> {
    clearTimeout(timer);
    const payloads: string[] = [];
    for (const [schoolId, set] of gathered) {
      for (const topics = [...set]; topics.length > 0;)
        payloads.push(
          JSON.stringify({
            schoolId,
            topics: topics.splice(0, TOPICS_PER_NOTIFICATION),
          }),
        );
    }
    [gathered, timer] = [new Map(), undefined];
    if (payloads.length === 0) return;
    await db
      .rows(
        sql`select pg_notify(${LIVE_CHANNEL}, payload) from unnest(${sql.param(payloads)}::text[]) payload`,
      )
      .catch((error: unknown) =>
        log.warn(loggable(error), "a live update was not sent"),
      );
  }

  return {
    flush,
    publish(schoolId, topics) {
      const set = gathered.get(schoolId) ?? new Set();
      for (const topic of topics) set.add(topic);
      gathered.set(schoolId, set);
      timer ??= setTimeout(() => void flush(), GATHER_MS);
    },
  };
}
