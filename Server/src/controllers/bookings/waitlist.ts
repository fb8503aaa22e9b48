import type { Input } from "@chairtime/contract";
import { eq } from "drizzle-orm";
import type { Write } from "../../context";
import { waitlistPlaces } from "../../models";
import { found, refused } from "../../utils/problem";
import { waitlistView } from "../../views/bookings";
import { load } from "../../views/view";
import { notify } from "../notices/storeNotices";
import { holdSchedule } from "../sessions/scheduleLock";
import { vetWish } from "./requestBooking";
import { nextFreeChair, requireOpenSteps } from "./seat";

export async function joinWaitlist(
  write: Write,
  { body }: Input<"joinWaitlist">,
): Promise<string> {
  await holdSchedule(write);
  const { room, wish, openStepIds } = await vetWish(write, body);
  requireOpenSteps(body.planStepIds, openStepIds);
  if (nextFreeChair(room) !== null)
    throw refused(
      "not_full",
      "A chair is free now. Request it instead.",
      "sessionId",
    );
  return found(
    await write.db
      .insert(waitlistPlaces)
      .values({ ...wish, schoolId: write.school.id })
      .returning({ id: waitlistPlaces.id }),
  ).id;
}

export async function leaveWaitlist(
  write: Write,
  { id }: Input<"leaveWaitlist">,
): Promise<void> {
  await holdSchedule(write);
  const place = await load(write, waitlistView, id);
  await write.db.delete(waitlistPlaces).where(eq(waitlistPlaces.id, id));
  notify(write, [place.studentId], {
    kind: "waitlist_removed",
    sessionId: place.sessionId,
  });
}
