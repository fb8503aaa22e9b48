// Every screen of the screen map, with a record to show in it.
import type { Role } from "@chairtime/contract";
import {
  DETAILS,
  type DetailName,
  type TabName,
  TABS,
} from "../../src/routes/screenMap";
import { MONDAY } from "./calendar";
import { type Member, type School, STEP, unique } from "./school";

export type Screen = TabName | DetailName;
export interface Stop {
  screen: Screen;
  path: string;
}

const SCREENS: Record<string, { path: string; roles: readonly Role[] }> = {
  ...TABS,
  ...DETAILS,
};

/** Each screen falls to the first role that may see it. Tabs differ by role, and so does a record between its student and its preceptor. */
export function screensOf(role: Role): Screen[] {
  return Object.entries(SCREENS)
    .filter(
      ([name, { path, roles }]) =>
        roles.includes(role) &&
        (name in TABS ||
          (path.includes(":") && role !== "admin") ||
          role ===
            (["student", "preceptor", "admin"] as const).find((each) =>
              roles.includes(each),
            )),
    )
    .map(([name]) => name as Screen);
}

/** Gives a new student and preceptor something on every screen. A screen that needs a record that is not listed here throws. */
export async function planTour(school: School): Promise<{
  members: Record<Role, Member>;
  pathOf(screen: Screen, role: Role): string;
  stopsOf(role: Role): Stop[];
}> {
  const { admin, pad } = school;
  const [student, preceptor, clinic] = await Promise.all([
    school.addMember("student"),
    school.addMember("preceptor"),
    school.addClinic(),
  ]);
  const [treated, corrected] = [
    await school.addCase(student, preceptor),
    await school.addCase(student, preceptor),
  ];
  const session = await school.addSessionSoon(clinic, preceptor);
  const request = await student.api("requestBooking", {
    body: { sessionId: session.id, caseId: treated.id },
  });
  await student.api("callForCheck", {
    id: request.id,
    body: { kind: "start" },
  });
  const [submitted, returned] = [
    await school.logEntry(student, treated),
    await school.logEntry(student, corrected),
  ];
  await preceptor.api("returnEntry", {
    id: returned.id,
    body: {
      version: returned.version,
      reviewComment: pad("Name the shade.", 2000),
    },
  });

  const rostered = await school.addSession(clinic, preceptor);
  const rotation = await preceptor.api("createRotation", {
    body: {
      name: pad(unique("Urgent care"), 80),
      clinicId: clinic.id,
      studentIds: [student.id],
      weekdays: [1],
      firstDate: MONDAY,
      lastDate: MONDAY,
    },
  });
  const [duty] = await school.bookingsIn(rostered);

  const form = await admin.api("createForm", {
    body: {
      title: pad(unique("Daily"), 120),
      criteria: [
        {
          key: "pace",
          label: pad("Pace", 160),
          scale: "five_point",
          required: true,
        },
      ],
    },
  });
  const evaluate = () =>
    preceptor.api("createEvaluation", {
      body: { formId: form.id, studentId: student.id, scores: { pace: 4 } },
    });
  const [draft, evaluation] = [await evaluate(), await evaluate()];
  await preceptor.api("submitEvaluation", { id: evaluation.id });
  const reflection = await student.api("createPortfolioEntry", {
    body: { title: pad(unique("Reflection"), 160) },
  });
  // A newly submitted one would enter every other journey's queue.
  const [sampleReflection] = (await preceptor.api("listPortfolio", {})).items;

  const fillings = (role: Role): Partial<Record<string, string>> => ({
    sessions: session.id,
    requests: request.id,
    duties: duty!.id,
    rotations: rotation.id,
    cases: treated.id,
    entries: role === "student" ? returned.id : submitted.id,
    evaluations: role === "student" ? evaluation.id : draft.id,
    "evaluation-forms": form.id,
    portfolio: role === "student" ? reflection.id : sampleReflection!.id,
    students: sampleReflection!.studentId,
    credit: `${student.id}?category=${pad(STEP.category, 60)}`,
    progress: student.id,
    people: student.id,
    terms: school.termId,
    clinics: clinic.id,
    import: "procedures",
  });
  const pathOf = (screen: Screen, role: Role): string =>
    SCREENS[screen]!.path.replace(/([\w-]+)\/:\w+/, (_, kind: string) => {
      const filling = fillings(role)[kind];
      if (!filling)
        throw new Error(`The tour has no record to show in ${screen}.`);
      return `${kind}/${filling}`;
    });

  return {
    members: { student, preceptor, admin },
    pathOf,
    stopsOf: (role) =>
      screensOf(role).map((screen) => ({ screen, path: pathOf(screen, role) })),
  };
}
