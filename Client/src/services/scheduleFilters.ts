import { fields, type User } from "@chairtime/contract";

export const ALL = "all";

export interface ScheduleFilters {
  date?: string;
  /** An id, or `ALL`. */
  clinic?: string;
  person?: string;
}

/** Whose sessions the schedule shows, and where. Until they choose, a preceptor sees their own and others see all. */
export function scopeOf(
  { clinic, person }: ScheduleFilters,
  { id, role }: Pick<User, "id" | "role">,
): { clinicId?: string; personId?: string } {
  return {
    clinicId: fields.id.safeParse(clinic).data,
    personId: fields.id.safeParse(person ?? (role === "preceptor" ? id : ALL))
      .data,
  };
}
