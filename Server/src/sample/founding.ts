import {
  DAY_MS,
  formatDay,
  mondayOf,
  type Role,
  schoolDay,
  schoolInstant,
  shiftDay,
  weekdayOf,
} from "@chairtime/contract";
import type { Actor } from "../context";
import { createCase } from "../controllers/cases/cases";
import { addMember } from "../controllers/people/members";
import { buildTerm } from "../controllers/planning/buildTerm";
import { createClosure } from "../controllers/planning/closures";
import { createClinic } from "../controllers/school/clinics";
import { createRequirement } from "../controllers/school/requirements";
import { createTerm } from "../controllers/school/terms";
import { createSession } from "../controllers/sessions/createSession";
import { caseView } from "../views/cases";
import { load } from "../views/view";
import {
  CASE_STORIES,
  CLINICS,
  HALF_DAYS,
  MAIL_DOMAIN,
  PRECEPTOR_NAMES,
  PROCEDURES,
  REQUIREMENTS,
  type SampleCode,
  STUDENT_NAMES,
} from "./cast";
import { nth, type Stage } from "./stage";
import { creditImporter } from "../controllers/imports/earnedCredit";
import { procedureImporter } from "../controllers/imports/procedureList";

const CASE_COUNT = 150;
const WEEKS_PAST = 3;
const WEEKS_AHEAD = 10;

export interface SampleCase {
  id: string;
  student: Actor;
  /** The steps not logged yet, in order. */
  steps: { id: string; code: SampleCode }[];
}

export interface Founded {
  admin: Actor;
  preceptors: Actor[];
  students: Actor[];
  clinicIds: string[];
  cases: SampleCase[];
}

/** The first of each role gets the address that is printed. */
async function enroll(
  { db, school, now }: Stage,
  role: Role,
  names: string[],
): Promise<Actor[]> {
  const people: Actor[] = [];
  for (const [index, fullName] of names.entries()) {
    const mailbox =
      index === 0
        ? role
        : fullName
            .normalize("NFD")
            .toLowerCase()
            .replace(/^dr\. |[^a-z ]/g, "")
            .replace(" ", ".");
    const cohortYear =
      role === "student" ? now.getUTCFullYear() + 1 + (index % 2) : null;
    people.push({
      role,
      id: await addMember(db, school.id, {
        role,
        fullName,
        cohortYear,
        email: `${mailbox}@${MAIL_DOMAIN}`,
      }),
    });
  }
  return people;
}

export async function foundSchool(
  stage: Stage,
  admin: Actor,
): Promise<Founded> {
  const { timezone } = stage.school;
  const today = schoolDay(stage.now, timezone);
  const [firstDate, lastDate] = [
    shiftDay(mondayOf(today), -7 * WEEKS_PAST),
    shiftDay(mondayOf(today), 7 * WEEKS_AHEAD + 4),
  ];
  const founding = Date.parse(firstDate) - 10 * DAY_MS;
  const preceptors = await enroll(stage, "preceptor", PRECEPTOR_NAMES);
  const students = await enroll(stage, "student", STUDENT_NAMES);

  const season = nth(
    ["Winter", "Spring", "Summer", "Fall"],
    Math.floor(Number(today.slice(5, 7)) / 3),
  );
  const termId = await stage.act(admin, founding, "createTerm", createTerm, {
    body: {
      name: `${season} ${formatDay(today, "yyyy")}`,
      startDate: firstDate,
      endDate: lastDate,
    },
  });
  for (const [category, requiredCount] of Object.entries(REQUIREMENTS))
    await stage.act(admin, founding, "createRequirement", createRequirement, {
      body: { category, requiredCount },
    });
  const researchDay = shiftDay(mondayOf(today), 25);
  await stage.act(admin, founding, "createClosure", createClosure, {
    body: {
      name: "Research Day",
      firstDate: researchDay,
      lastDate: researchDay,
    },
  });

  const clinicIds: string[] = [];
  for (const { team, ...clinic } of CLINICS) {
    const clinicId = await stage.act(
      admin,
      founding,
      "createClinic",
      createClinic,
      { body: clinic },
    );
    const patterns = HALF_DAYS.map((hours, half) => ({
      ...clinic,
      ...hours,
      clinicId,
      termId,
      preceptorIds: nth(team, half).map((place) => nth(preceptors, place).id),
    }));
    await stage.act(admin, founding, "buildTerm", buildTerm, {
      body: { termId, firstDate, lastDate, patterns },
    });
    // On a weekend the first clinic opens too, so that Home always has a day to show.
    if (clinicIds.push(clinicId) > 1 || weekdayOf(today) < 6) continue;
    for (const pattern of patterns) {
      const [start, end] = [
        schoolInstant(today, pattern.startTime, timezone),
        schoolInstant(today, pattern.endTime, timezone),
      ];
      await stage.act(admin, founding, "createSession", createSession, {
        body: {
          ...pattern,
          start: start.toISOString(),
          end: end.toISOString(),
        },
      });
    }
  }

  await stage.importRows(
    admin,
    founding,
    procedureImporter,
    Object.entries(PROCEDURES).map(
      ([procedureCode, { description, category }]) => ({
        procedureCode,
        description,
        category,
      }),
    ),
  );
  // The senior class arrived with a year of work behind it.
  const credit = STUDENT_NAMES.filter((_, index) => index % 2 === 0).flatMap(
    (student) =>
      Object.entries(REQUIREMENTS).map(([category, required]) => ({
        student,
        category,
        count: String(stage.roll(required)),
        source: "Last year",
      })),
  );
  await stage.importRows(
    admin,
    founding,
    creditImporter,
    credit.filter(({ count }) => count !== "0"),
  );

  const cases: SampleCase[] = [];
  for (let index = 0; index < CASE_COUNT; index++) {
    const student = nth(students, index);
    const { plan, ...story } = nth(CASE_STORIES, index);
    const planSteps = plan.map(([procedureCode, phase, site]) => ({
      procedureCode,
      phase,
      site,
    }));
    const body = {
      ...story,
      planSteps,
      caseCode: `P-${20_417 + index * 13}`,
      studentId: student.id,
      preceptorId: nth(preceptors, index).id,
    };
    const id = await stage.act(admin, founding, "createCase", createCase, {
      body,
    });
    const stored = await load({ ...stage, actor: admin }, caseView, id);
    cases.push({
      id,
      student,
      steps: stored.planSteps.map((step, position) => ({
        id: step.id,
        code: nth(plan, position)[0],
      })),
    });
  }
  return { admin, preceptors, students, clinicIds, cases };
}
