import {
  COMPLAINT,
  expect,
  idsOf,
  newAddress,
  PLAN,
  test,
} from "../support/harness";

const KEY = { "idempotency-key": "tap-1" };
const wishOf = (student, session) => ({
  sessionId: session.id,
  caseId: student.case.id,
});

test("a double tap makes one record and one notice", async ({
  ana,
  preceptor,
  session,
}) => {
  const replies = await Promise.all(
    [1, 2, 3].map(() => ana.requestBooking(wishOf(ana, session), KEY)),
  );
  expect(replies).toEqual(Array(3).fill(replies[0]));
  expect(idsOf(await ana.listBookings())).toEqual([replies[0].id]);
  expect(
    (await preceptor.notices()).filter((text) => text.includes("requested")),
  ).toHaveLength(1);
});

test("a repeat sends no second mail", async ({ server, admin }) => {
  const invitation = {
    email: newAddress(),
    fullName: "Pat Lee",
    role: "student",
  };
  expect(await admin.inviteUser(invitation, KEY)).toEqual(
    await admin.inviteUser(invitation, KEY),
  );
  expect(await server.mailTo(invitation.email)).toHaveLength(1);
});

test("a repeat of a write that answers with a count or with nothing answers the same", async ({
  school,
  admin,
}) => {
  const plan = { ...school.seriesFields(), patterns: [school.seriesFields()] };
  const { id } = await admin.createClosure({
    name: "Holiday",
    firstDate: "2027-05-05",
    lastDate: "2027-05-05",
  });
  for (let count = 0; count < 2; count++) {
    expect(await admin.buildTerm(plan, KEY)).toEqual({ sessionCount: 3 });
    await admin.removeClosure({ id }, { "idempotency-key": "tap-2" });
  }
  expect(idsOf(await admin.listSessions())).toHaveLength(3);
});

test("a key belongs to one user and one request", async ({
  ana,
  ben,
  session,
}) => {
  await ana.requestBooking(wishOf(ana, session), KEY);
  expect(await ben.requestBooking(wishOf(ben, session), KEY)).toMatchObject({
    studentId: ben.id,
  });
  await expect(
    ana.requestBooking({ ...wishOf(ana, session), chairNumber: 9 }, KEY),
  ).toBeRefused("key_reused");
});

test("a refused write does not spend its key", async ({ school, ana, ben }) => {
  const session = await school.addSession({ capacity: 1 });
  const { id } = await ben.book(session);
  await expect(ana.requestBooking(wishOf(ana, session), KEY)).toBeRefused(
    "slot_unavailable",
  );
  await ben.cancelBooking({ id });
  expect(await ana.requestBooking(wishOf(ana, session), KEY)).toMatchObject({
    status: "requested",
  });
});

test("a repeat checks access again", async ({ admin, ana, ben }) => {
  const { id } = ana.case;
  await admin.transferCase({ id, studentId: ben.id });
  await ben.acceptCase({ id }, KEY);
  await admin.transferCase({ id, studentId: ana.id });
  await expect(ben.acceptCase({ id }, KEY)).toBeRefused("not_found");
});

test("only the record's id is kept beside the key", async ({
  server,
  admin,
  ana,
}) => {
  const { id } = await admin.createCase(
    {
      caseCode: "K-1",
      studentId: ana.id,
      discipline: "Restorative",
      chiefComplaint: COMPLAINT,
      planSteps: PLAN,
    },
    KEY,
  );
  expect(
    await server.sql(
      "select outcome from idempotency_keys where user_id = $1",
      admin.id,
    ),
  ).toEqual([{ outcome: id }]);
});
