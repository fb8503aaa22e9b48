import { endpoints } from "@chairtime/contract";
import { dbOn } from "../../src/config/database";
import { addBusySchool } from "../support/busySchool";
import {
  csv,
  expect,
  FORM,
  ref,
  refusalOf,
  REFLECTION,
  test,
} from "../support/harness";

const MOST_QUERIES = 6;
/** The replies of these hold no rows that could grow. */
const SINGLE =
  /^(get(Me|User|School|Term|Clinic|Requirement|Form|Booking|Evaluation|PortfolioEntry|ProcedureDraft|CalendarFeed|Picture|Thumbnail|Entry|Rotation)|readCalendar)$/;
const READS = Object.keys(endpoints).filter(
  (name) => endpoints[name].route.startsWith("GET") && !SINGLE.test(name),
);

/** Adds a row to every list, and to the lists inside a case, a session and Home. */
async function grow({ school, people, inputs }, round) {
  const { owner, supervisor, admin } = people;
  const newcomer = await school.addStudent();
  const [name, day] = [`Extra ${round}`, `2027-03-0${2 + round}`];
  const days = {
    firstDate: `2027-04-0${1 + round}`,
    lastDate: `2027-04-0${1 + round}`,
  };
  const year = 2030 + round;

  await school.addClinic();
  await admin.createTerm({
    name,
    startDate: `${year}-01-04`,
    endDate: `${year}-05-28`,
  });
  await admin.createRequirement({ category: name, requiredCount: 1 });
  await admin.createClosure({
    name,
    firstDate: `2027-05-1${round}`,
    lastDate: `2027-05-1${round}`,
  });
  await admin.importProcedures({
    file: csv("Code,Description", `D200${round},${name}`),
  });
  await admin.createForm({ ...FORM, title: name });
  await school.addSeries({ weekdays: [4 + round], ...days });
  await admin.createRotation({
    name,
    clinicId: school.clinic.id,
    studentIds: [newcomer.id],
    weekdays: [4 + round],
    ...days,
  });
  await owner.addTimeAway({
    studentId: owner.id,
    reason: name,
    firstDate: `2027-05-2${round}`,
    lastDate: `2027-05-2${round}`,
  });
  await owner.book(await school.addSession({ day }));
  await newcomer.book(inputs.getSession);
  await newcomer.requestDeletion();
  const of = await school.addCase(owner, {
    preceptorId: supervisor.id,
    discipline: name,
  });
  await supervisor.approveEntry(ref(await owner.log({ of })));
  await owner.addProgressNote(inputs.addProgressNote);
  await owner.createProcedureDraft({
    ...inputs.createProcedureDraft,
    caseId: of.id,
  });
  await supervisor.saveComment({ text: name });
  await supervisor.submitEvaluation(
    await supervisor.createEvaluation(inputs.createEvaluation),
  );
  await owner.submitPortfolioEntry(
    await owner.createPortfolioEntry(REFLECTION),
  );
}

test("no list takes more queries as it grows, for any role", async ({
  server,
}) => {
  const busy = await addBusySchool(server);
  const { owner, supervisor, admin } = busy.people;
  const { services } = server;

  async function readEverything() {
    const { db, driver } = services;
    const [queries, sizes] = [{}, {}];
    let count;
    services.db = dbOn({
      query: (...statement) => (count++, driver.query(...statement)),
    });
    for (const name of READS) {
      // Filters are left out, so that each list holds all that it can.
      const { id, date, from, to } = busy.inputs[name] ?? {};
      for (const [role, person] of Object.entries({
        owner,
        supervisor,
        admin,
      })) {
        count = 0;
        const reply = person[name]({ id, date, from, to });
        if ((await refusalOf(reply))?.status === 403) continue;
        queries[`${name} as ${role}`] = count;
        sizes[name] = (sizes[name] ?? 0) + JSON.stringify(await reply).length;
      }
    }
    services.db = db;
    return { queries, sizes };
  }

  const before = await readEverything();
  for (const round of [0, 1]) await grow(busy, round);
  const after = await readEverything();

  expect(
    READS.filter((name) => !(after.sizes[name] > before.sizes[name])),
  ).toEqual([]);
  expect(after.queries).toEqual(before.queries);
  expect(Math.min(...Object.values(after.queries))).toBeGreaterThan(1);
  expect(Math.max(...Object.values(after.queries))).toBeLessThanOrEqual(
    MOST_QUERIES,
  );
});
