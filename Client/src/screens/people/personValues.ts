import type { Role } from "@chairtime/contract";
import { readTypedNumber } from "../../services/typedTime";

export interface PersonValues {
  fullName: string;
  email: string;
  role: Role;
  cohortYear: string;
}

/** Only a student has a cohort, so a year typed before the role changed is dropped. */
export function readPerson({
  fullName,
  email,
  role,
  cohortYear,
}: PersonValues): {
  email: string;
  fullName: string;
  role: Role;
  cohortYear: number | null;
} {
  const hasCohort = role === "student" && cohortYear.trim() !== "";
  return {
    fullName,
    email,
    role,
    cohortYear: hasCohort ? readTypedNumber(cohortYear) : null,
  };
}
