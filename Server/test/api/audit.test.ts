import { COMPLAINT, expect, NOTES, ref, test } from "../support/harness";

const trailOf = (server, { id }) =>
  server.sql(
    "select action, actor_id, fields from audit_events where record_id = $1 order by id",
    id,
  );
const readersOf = async (server, record) =>
  (await trailOf(server, record))
    .filter(({ action }) => action === "read")
    .map((event) => event.actor_id);

test("a change records who changed which fields, and never their values", async ({
  server,
  admin,
  ana,
}) => {
  await admin.editCase({
    ...ref(ana.case),
    chiefComplaint: NOTES,
    discipline: ana.case.discipline,
  });
  expect(
    (await trailOf(server, ana.case)).filter(({ action }) => action !== "read"),
  ).toEqual([
    { action: "insert", actor_id: admin.id, fields: null },
    { action: "update", actor_id: admin.id, fields: ["chief_complaint"] },
  ]);
  expect(
    JSON.stringify(await server.sql("select * from audit_events")),
  ).not.toMatch(new RegExp(`${COMPLAINT}|${NOTES}|Moreno`));
});

test("each read of a case or an entry is recorded, and a refused one is not", async ({
  server,
  admin,
  ana,
  ben,
}) => {
  const entry = await ana.log();
  await ana.getCase({ id: ana.case.id });
  await expect(ben.getCase({ id: ana.case.id })).toBeRefused("not_found");
  await admin.getEntry({ id: entry.id });
  expect((await readersOf(server, ana.case)).at(-1)).toBe(ana.id);
  expect((await readersOf(server, entry)).at(-1)).toBe(admin.id);
});

test("an edit that changes nothing still shows the case, so it counts as a read", async ({
  server,
  school,
  ana,
}) => {
  const second = await school.addPerson("admin");
  await second.editCase(ref(ana.case));
  expect(await readersOf(server, ana.case)).toContain(second.id);
});

test("a refused write leaves no trace", async ({ server, admin }) => {
  const before = await trailOf(server, admin);
  await expect(admin.deactivateUser({ id: admin.id })).toBeRefused(
    "last_admin",
  );
  expect(await trailOf(server, admin)).toEqual(before);
});

test.for([
  "update audit_events set actor_id = null",
  "delete from audit_events",
  "truncate audit_events",
])("the database refuses to %s", async (statement, { server }) => {
  await expect(server.sql(statement)).rejects.toThrow("append-only");
});

test("every school-owned table is tracked, but for the trail, the notices and a derived count", async ({
  server,
}) => {
  const untracked = await server.sql(`
    select table_name::text as name from information_schema.columns where table_schema = 'public' and column_name = 'school_id'
    and not exists (select from pg_trigger where tgrelid = (quote_ident(table_schema) || '.' || quote_ident(table_name))::regclass and tgname = 'audit') order by 1`);
  expect(untracked.map(({ name }) => name)).toEqual([
    "audit_events",
    "earned_credits",
    "notices",
  ]);
});
