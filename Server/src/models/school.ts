import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { primaryId, sameSchool, version } from "./columns";

export const schools = pgTable("schools", {
  id: primaryId(),
  name: text().notNull(),
  state: text().notNull(),
  timezone: text().notNull(),
  bookingCutoffHours: integer().notNull().default(24),
  bookingOpensDays: integer(),
  weeklyBookingLimit: integer(),
  chairsPerPreceptor: integer().default(8),
  isSample: boolean().notNull().default(false),
  version: version(),
});

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- inferred by Drizzle
export const schoolId = () =>
  uuid()
    .notNull()
    .references(() => schools.id);

export const terms = pgTable(
  "terms",
  {
    id: primaryId(),
    schoolId: schoolId(),
    name: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    version: version(),
  },
  (t) => [
    unique("terms_in_school").on(t.id, t.schoolId),
    uniqueIndex("terms_name").on(t.schoolId, sql`lower(${t.name})`),
    check("terms_order", sql`${t.endDate} >= ${t.startDate}`),
  ],
);

export const clinics = pgTable(
  "clinics",
  {
    id: primaryId(),
    schoolId: schoolId(),
    name: text().notNull(),
    location: text().notNull().default(""),
    chairCount: integer().notNull(),
    active: boolean().notNull().default(true),
    autoApprove: boolean().notNull().default(false),
    version: version(),
  },
  (t) => [
    unique("clinics_in_school").on(t.id, t.schoolId),
    uniqueIndex("clinics_name").on(t.schoolId, sql`lower(${t.name})`),
    check("clinics_chairs", sql`${t.chairCount} between 1 and 200`),
  ],
);

export const categories = pgTable(
  "categories",
  { id: primaryId(), schoolId: schoolId(), name: text().notNull() },
  (t) => [
    unique("categories_in_school").on(t.id, t.schoolId),
    uniqueIndex("categories_name").on(t.schoolId, sql`lower(${t.name})`),
  ],
);

export const requirements = pgTable(
  "requirements",
  {
    id: primaryId(),
    schoolId: schoolId(),
    categoryId: uuid().notNull(),
    /** Set on an override for one class. */
    cohortYear: integer(),
    requiredCount: integer().notNull(),
    version: version(),
  },
  (t) => [
    uniqueIndex("requirements_category").on(
      t.categoryId,
      sql`coalesce(${t.cohortYear}, 0)`,
    ),
    index("requirements_by_school").on(t.schoolId),
    sameSchool("requirements_category_fk", t, t.categoryId, categories),
    check("requirements_count", sql`${t.requiredCount} >= 0`),
  ],
);
