import {
  type Home,
  MINUTE_MS,
  mondayOf,
  type Role,
  schoolDay,
  shiftDay,
} from "@chairtime/contract";
import type { FetchQueryOptions } from "@tanstack/react-query";
import { oneRead, pagedList, wholeList } from "../api/queries";
import { queryClient } from "../api/queryClient";
import { weekQuery } from "../api/weekQuery";
import { serverNow } from "../clock";
import { usePreferences } from "../preferences";
import { scopeOf } from "../scheduleFilters";

export const AHEAD_MS = 15 * MINUTE_MS;

/** Each is a read on the audit trail, and a preceptor may supervise hundreds. */
const CASES_AHEAD = 40;

export const ACTIVE_STUDENTS = { role: "student", active: "true" } as const;

export interface Reader {
  id: string;
  role: Role;
  zone: string;
}

/** This week and the next, as the schedule will ask for them. */
function behindSchedule({ id, role, zone }: Reader): FetchQueryOptions[] {
  const thisWeek = mondayOf(schoolDay(serverNow(), zone));
  const { clinicId, personId } = scopeOf(
    usePreferences.getState().schedule[id] ?? {},
    { id, role },
  );
  return [
    wholeList("listClinics"),
    ...[thisWeek, shiftDay(thisWeek, 7)].flatMap((from) => [
      wholeList("listSessions", weekQuery(from, clinicId, personId)),
      wholeList("listClosures", { from }),
      ...(role === "student" ? [wholeList("listTimeAway", { from })] : []),
    ]),
  ];
}

/** What the rows on Home open. */
function behindHome(home: Home, role: Role): FetchQueryOptions[] {
  const sessionIds = [
    ...home.today.map(({ id }) => id),
    ...[...home.upcoming.items, ...home.requests.items].map(
      ({ sessionId }) => sessionId,
    ),
  ];
  return [
    ...[...new Set(sessionIds)].map((id) => oneRead("getSession", { id })),
    ...[...home.entries.items, ...home.inReview.items].map(({ id }) =>
      oneRead("getEntry", { id }),
    ),
    ...(role === "student"
      ? home.evaluations.items.map(({ id }) => oneRead("getEvaluation", { id }))
      : [
          oneRead("getQueue", {}),
          ...home.requests.items.map(({ id }) => oneRead("getBooking", { id })),
        ]),
  ];
}

/** One after another, so that a screen's own reads are not kept waiting. `wanted` turns false at sign-out. */
export async function fetchAhead(
  reader: Reader,
  wanted: () => boolean,
): Promise<void> {
  async function fetchOne<Data>(
    options: FetchQueryOptions<Data>,
  ): Promise<Data | undefined> {
    if (!wanted()) return undefined;
    // The screen that needs it says so if it is missing.
    return queryClient
      .fetchQuery({ ...options, staleTime: AHEAD_MS, retry: false })
      .catch(() => undefined);
  }

  const { id, role } = reader;
  const home = await fetchOne(oneRead("getHome", {}));
  for (const read of behindSchedule(reader)) await fetchOne(read);
  if (!wanted()) return;
  await queryClient.prefetchInfiniteQuery({
    ...pagedList("listCases"),
    staleTime: AHEAD_MS,
  });
  if (role === "admin") return;

  const cases = await fetchOne(wholeList("listCases", { status: "active" }));
  const reads: FetchQueryOptions[] = [
    ...(role === "student"
      ? [
          wholeList("listCategories"),
          wholeList("listPortfolio", { studentId: id }),
          wholeList("listCases"),
          wholeList("listEvaluations"),
          oneRead("getProgress", { id }),
        ]
      : [wholeList("listForms"), wholeList("listUsers", ACTIVE_STUDENTS)]),
    ...(home ? behindHome(home, role) : []),
    ...(cases ?? [])
      .slice(0, CASES_AHEAD)
      .map((each) => oneRead("getCase", { id: each.id })),
  ];
  for (const read of reads) await fetchOne(read);
}
