import { LIVE_SIGNED_OUT } from "@chairtime/contract";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { MIGRATIONS_DIR } from "../../src/config/paths";
import { openPostgres } from "../../src/config/postgresDriver";
import {
  addSchool,
  newAddress,
  expect,
  PLAN,
  refusalOf,
  test,
} from "../support/harness";
import { listenAs } from "../support/live";
import { createDatabase } from "../support/postgres";
import { startCommand, tempFolder } from "../support/process";
import { startSmtp } from "../support/smtp";

async function startTwo(DATABASE_URL, more = {}) {
  const settings = { DATABASE_URL, DATA_DIR: await tempFolder(), ...more };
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

test("two processes can start together on an empty database, and each migration runs once", async ({
  onTestFinished,
}) => {
  const { url, drop } = await createDatabase();
  onTestFinished(drop);
  for (const { origin } of await startTwo(url))
    expect((await fetch(`${origin}/ready`)).status).toBe(200);
  const driver = openPostgres(url);
  const applied = await driver
    .query("select hash from drizzle.__drizzle_migrations", [])
    .finally(() => driver.close());
  expect(applied).toHaveLength(
    readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).length,
  );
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

test("two processes share the count of wrong passwords, send each mail once and run each job once", async ({
  server,
  admin,
}) => {
  const invited = Array.from({ length: 12 }, newAddress);
  const smtp = await startSmtp();
  const processes = await startTwo(server.databaseUrl, {
    SMTP_URL: smtp.url,
    LOG_LEVEL: "info",
  });
  const job = await server.services.jobs.send("tidy-embedded", {});
  for (const email of invited)
    await admin.inviteUser({ email, fullName: "Pat Lee", role: "student" });

  const guess = { email: newAddress(), password: "not the password" };
  const refusals = await Promise.all(
    Array.from({ length: 12 }, (_, turn) =>
      refusalOf(processes[turn % 2].guest.login(guess)),
    ),
  );
  expect(refusals.map(({ status }) => status).sort()).toEqual([
    ...Array(10).fill(401),
    429,
    429,
  ]);

  const unfinished = () =>
    server.sql(
      "select from pgboss.job where state < 'completed' and (name = 'send-mail' or id = $1)",
      job,
    );
  await expect.poll(unfinished, { timeout: 60_000 }).toEqual([]);
  await Promise.all(processes.map((each) => each.stop()));
  expect(
    smtp.received
      .map(({ to }) => to.text)
      .filter((address) => invited.includes(address))
      .sort(),
  ).toEqual(invited.sort());
  const runs = processes
    .flatMap(({ output }) => output.split("\n"))
    .filter((line) => line.includes("job done"))
    .map((line) => JSON.parse(line).jobId);
  const completed = await server.sql(
    "select id from pgboss.job where name = 'tidy-embedded' and state = 'completed'",
  );
  for (const { id } of completed)
    expect(runs.filter((run) => run === id)).toHaveLength(1);
  expect(completed).not.toEqual([]);
});
