import type {
  Category,
  Clinic,
  Requirement,
  School,
  Term,
} from "@chairtime/contract";
import {
  categoryPolicy,
  clinicPolicy,
  requirementPolicy,
  termPolicy,
} from "../policies/records";
import { jsonObject } from "../utils/sql/json";
import type { View } from "./view";

export const schoolJson = jsonObject<School>({
  id: "schools.id",
  name: "schools.name",
  state: "schools.state",
  timezone: "schools.timezone",
  bookingCutoffHours: "schools.booking_cutoff_hours",
  bookingOpensDays: "schools.booking_opens_days",
  weeklyBookingLimit: "schools.weekly_booking_limit",
  chairsPerPreceptor: "schools.chairs_per_preceptor",
  version: "schools.version",
});

export const termView: View<Term> = {
  policy: termPolicy,
  json: () =>
    jsonObject<Term>({
      id: "terms.id",
      schoolId: "terms.school_id",
      name: "terms.name",
      startDate: "terms.start_date",
      endDate: "terms.end_date",
      sessionCount:
        "coalesce((select session_count from term_sizes where term_id = terms.id), 0)",
      version: "terms.version",
    }),
};

export const clinicView: View<Clinic> = {
  policy: clinicPolicy,
  json: () =>
    jsonObject<Clinic>({
      id: "clinics.id",
      schoolId: "clinics.school_id",
      name: "clinics.name",
      location: "clinics.location",
      chairCount: "clinics.chair_count",
      active: "clinics.active",
      autoApprove: "clinics.auto_approve",
      version: "clinics.version",
    }),
};

export const categoryView: View<Category> = {
  policy: categoryPolicy,
  json: () =>
    jsonObject<Category>({ id: "categories.id", name: "categories.name" }),
};

export function categoryNameOf(categoryId: string): string {
  return `(select named.name from categories named where named.id = ${categoryId})`;
}

export const requirementView: View<Requirement> = {
  policy: requirementPolicy,
  json: () =>
    jsonObject<Requirement>({
      id: "requirements.id",
      schoolId: "requirements.school_id",
      category: categoryNameOf("requirements.category_id"),
      requiredCount: "requirements.required_count",
      cohortYear: "requirements.cohort_year",
      version: "requirements.version",
    }),
};
