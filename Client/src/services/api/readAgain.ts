import type { Home, LiveMessage, Session } from "@chairtime/contract";
import type { Query } from "@tanstack/react-query";
import { queryClient } from "./queryClient";

const PERSONAL = [
  "getHome",
  "getQueue",
  "listNotices",
  "listBookings",
  "getBooking",
  "listCases",
  "listEntries",
  "getEntry",
  "getProgress",
  "listTimeAway",
  "getDaySheet",
  "listEvaluations",
  "getEvaluation",
  "listPortfolio",
  "getPortfolioEntry",
  "listDeletionRequests",
];

function isAffected(
  { everything, sessions = [], cases = [], mine }: LiveMessage,
  { queryKey, state }: Query,
): boolean {
  const [name, call] = queryKey as [string, { id?: string } | undefined];
  if (everything) return true;
  if (name === "getSession")
    return Boolean(mine) || sessions.includes(call?.id ?? "");
  if (name === "listSessions")
    return ((state.data ?? []) as Session[]).some(({ id }) =>
      sessions.includes(id),
    );
  // Other students' calls change this one's place in line.
  if (
    name === "getHome" &&
    (state.data as Home | undefined)?.calls.some(({ sessionId }) =>
      sessions.includes(sessionId),
    )
  )
    return true;
  if (name === "listOpenSlots") return sessions.length > 0;
  // Reading a case goes on its audit trail, so one is read again only if it changed or this user may have lost it.
  if (name === "getCase" || name === "getTimeline")
    return (
      cases.includes(call?.id ?? "") || (Boolean(mine) && cases.length === 0)
    );
  return Boolean(mine) && PERSONAL.includes(name);
}

/** Marks as old the reads that these changes may touch, and repeats those on screen. */
export function readAgain(messages: LiveMessage[]): void {
  const affected = (query: Query): boolean =>
    messages.some((message) => isAffected(message, query));
  // Invalidating does not restart a first read, whose answer may be older than the change.
  for (const first of queryClient
    .getQueryCache()
    .findAll({ fetchStatus: "fetching" }))
    if (first.state.data === undefined)
      first.promise?.then(
        () =>
          queryClient.invalidateQueries({
            predicate: (query) => query === first && affected(query),
          }),
        // Its screen shows the failure.
        () => undefined,
      );
  void queryClient.invalidateQueries({ predicate: affected });
}
