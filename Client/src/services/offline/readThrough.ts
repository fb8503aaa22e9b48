import type { Query, QueryFunctionContext } from "@tanstack/react-query";
import { ApiError, unreachable } from "../api/apiError";
import { doubtConnection, useOffline } from "./connection";
import { storedReads } from "./storedReads";

const SLOW_MS = 2000;

/** These show from the device while the server is asked. Others wait for it, since a form may start from them. */
const SHOWN_AT_ONCE = ["getMe", "getSchool", "getHome", "listSessions"];
/** Too large to be worth the room. */
const NEVER_STORED = ["getPicture"];
/** A refusal of one of these means that the user has lost the record itself, so the lists that show it go too. */
const WHOLE_RECORDS = [
  "getCase",
  "getEntry",
  "getEvaluation",
  "getPortfolioEntry",
];

/** Goes around every read: stores its answer, and stands in with the stored one when none comes. */
export async function readThrough<Data>(
  read: (context: QueryFunctionContext) => Data | Promise<Data>,
  context: QueryFunctionContext,
  query: Query,
): Promise<Data> {
  const [name, call] = query.queryKey as [string, { id?: string } | undefined];
  const stored = NEVER_STORED.includes(name) ? undefined : storedReads();
  let answered = false;

  async function showStored(): Promise<void> {
    if (query.state.data !== undefined) return;
    const copy = await stored?.recall(query.queryHash);
    if (copy && !answered && query.state.data === undefined)
      query.setState({
        data: copy.data,
        dataUpdatedAt: copy.savedAt,
        status: "success",
        isInvalidated: true,
      });
  }

  if (SHOWN_AT_ONCE.includes(name)) void showStored();
  const slow = setTimeout(() => {
    doubtConnection();
    void showStored();
  }, SLOW_MS);
  try {
    if (useOffline.getState()) {
      doubtConnection();
      throw unreachable();
    }
    const data = await read(context);
    answered = true;
    void stored?.keep(query.queryHash, data);
    return data;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.inconclusive) await showStored();
    if (error.notAvailable) {
      answered = true;
      query.setState({ data: undefined });
      const recordId = WHOLE_RECORDS.includes(name) ? call?.id : undefined;
      void stored?.evict(query.queryHash, recordId);
      if (recordId)
        context.client.removeQueries({
          type: "inactive",
          predicate: ({ state }) =>
            JSON.stringify(state.data ?? "").includes(recordId),
        });
    }
    throw error;
  } finally {
    clearTimeout(slow);
  }
}
