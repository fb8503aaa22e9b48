import type { Call, Page, User } from "@chairtime/contract";
import { type Reading, useRead, useWholeList } from "../api/reads";
import { useOffline } from "./connection";
import { ACTIVE_STUDENTS } from "./fetchAhead";

/** Offline, it searches the students that were fetched ahead, so that an evaluation can still be begun. */
export function usePeopleSearch(
  query: NonNullable<Call<"listUsers">["query"]>,
): Reading<Page<User>> {
  const onDevice = useOffline() && query.role === "student";
  const found = useRead(
    "listUsers",
    { query },
    { keepPrevious: true, enabled: !onDevice },
  );
  const { data: students, ...stored } = useWholeList(
    "listUsers",
    ACTIVE_STUDENTS,
    { enabled: onDevice },
  );
  if (!onDevice) return found;

  const { q = "", cohortYear, limit } = query;
  const matches = students?.filter(
    (student) =>
      student.fullName.toLowerCase().includes(q.trim().toLowerCase()) &&
      (cohortYear ?? student.cohortYear) === student.cohortYear,
  );
  const items = matches?.slice(0, limit) ?? [];
  return {
    ...stored,
    data: matches && { items, nextCursor: matches[items.length]?.id ?? null },
  };
}
