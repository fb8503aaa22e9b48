import type { Role } from "@chairtime/contract";
import { readTypedNumber } from "../../services/typedTime";

export interface PersonValues {
  fullName: string;
  role: Role;
  cohortYear: string;
}

/** Only a student has a cohort, so a year typed before the role changed is dropped. */
export function readPerson({ fullName, role, cohortYear }: PersonValues): {
  fullName: string;
  role: Role;
  cohortYear: number | null;
} {
  const hasCohort = role === "student" && cohortYear.trim() !== "";
  return {
    fullName,
    role,
    cohortYear: hasCohort ? readTypedNumber(cohortYear) : null,
  };
}
