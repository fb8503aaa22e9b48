import { LIVE_SIGNED_OUT } from "@chairtime/contract";
import { addSchool, expect, PLAN, refusalOf, test } from "../support/harness";
import { listenAs } from "../support/live";
import { createDatabase } from "../support/postgres";
import { startCommand, tempFolder } from "../support/process";

async function startTwo(DATABASE_URL) {
  const settings = { DATABASE_URL, DATA_DIR: await tempFolder() };
  return Promise.all([
    startCommand(["serve"], settings),
    startCommand(["serve"], settings),
  ]);
}

test("30 parallel requests for 20 chairs on two processes fill 20 different chairs, and ten get a 409", async ({
  server,
  clock,
}) => {
  // The processes run on the real clock.
  const year = new Date().getFullYear() + 1;
  clock.set(`${year}-01-01 08:00`);
  const school = await addSchool(server, { year });
  const session = await school.addSession({ capacity: 20 });
  const students = [];
  while (students.length < 30) students.push(await school.addStudent());
  const processes = await startTwo(server.databaseUrl);

  const refusals = await Promise.all(
    students.map((student, index) =>
      refusalOf(
        processes[index % 2]
          .clientWith(student.token)
          .requestBooking({ sessionId: session.id, caseId: student.case.id }),
      ),
    ),
  );

  expect(refusals.filter(Boolean)).toMatchObject(
    Array(10).fill({ status: 409, code: "slot_unavailable" }),
  );
  const { bookings } = await school.admin.getSession({ id: session.id });
  expect(bookings.map(({ chairNumber }) => chairNumber)).toEqual(
    Array.from({ length: 20 }, (_, index) => index + 1),
  );
});

test("two processes can start together on an empty database", async ({
  onTestFinished,
}) => {
  const { url, drop } = await createDatabase();
  onTestFinished(drop);
  for (const { origin } of await startTwo(url))
    expect((await fetch(`${origin}/health`)).status).toBe(200);
});

test("live updates cross processes, also after the listening connection is cut", async ({
  server,
  clock,
}) => {
  const year = new Date().getFullYear() + 1;
  clock.set(`${year}-01-01 08:00`);
  const student = await (await addSchool(server, { year })).addStudent();
  const [writer, reader] = await startTwo(server.databaseUrl);
  const { until, closed } = await listenAs(reader.origin, student);
  const elsewhere = writer.clientWith(student.token);
  async function expectToHearOfChange() {
    await elsewhere.addStep({ id: student.case.id, ...PLAN[0] });
    expect((await until(({ cases }) => cases?.length)).at(-1).cases).toEqual([
      student.case.id,
    ]);
  }

  await expectToHearOfChange();
  await server.sql(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'",
  );
  await until(({ everything }) => everything);
  await expectToHearOfChange();
  await elsewhere.logout();
  expect(await closed).toBe(LIVE_SIGNED_OUT);
});
