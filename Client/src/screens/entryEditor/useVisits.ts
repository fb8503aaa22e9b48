import {
  type Booking,
  type CaseDetail,
  isLive,
  shiftDay,
} from "@chairtime/contract";
import { useToday } from "../../provider/viewer";
import { type Reading, useWholeList } from "../../services/api/reads";

const DUTY_DAYS = 7;

/** The student's duties of the past week. Work on any of their cases may have been done on one. */
export function useRecentDuties(): Reading<Booking[]> {
  const today = useToday();
  return useWholeList("listBookings", {
    duty: "true",
    from: shiftDay(today, -DUTY_DAYS),
    to: today,
  });
}

export function visitsOf(
  detail: CaseDetail,
  duties: Booking[] = [],
): Booking[] {
  const others = duties.filter(
    (duty) => isLive(duty) && !detail.visits.some(({ id }) => id === duty.id),
  );
  return [...detail.visits, ...others].sort((one, other) =>
    one.start.localeCompare(other.start),
  );
}
