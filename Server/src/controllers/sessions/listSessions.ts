import { type Input, type Page, type Session } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Viewer } from "../../context";
import { allOf, startsOnDays } from "../../utils/sql/fragments";
import type { JsonText } from "../../utils/sql/json";
import { userView } from "../../views/people";
import { attendedBy, sessionViewOf } from "../../views/sessions";
import { load, readPage } from "../../views/view";

export async function listSessions(
  viewer: Viewer,
  { query }: Input<"listSessions">,
): Promise<JsonText<Page<Session>>> {
  const { clinicId, personId } = query;
  const person = personId ? await load(viewer, userView, personId) : undefined;
  const filters = allOf(
    startsOnDays("sessions", query, viewer.school.timezone),
    clinicId && sql`sessions.clinic_id = ${clinicId}`,
    personId && attendedBy(personId),
  );
  return readPage(
    viewer,
    sessionViewOf(person?.role === "student" ? person.id : undefined),
    query,
    { by: "sessions.starts_at", type: "timestamptz" },
    filters,
  );
}
