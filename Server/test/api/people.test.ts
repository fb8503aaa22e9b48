import { expect, idsOf, newAddress, test } from "../support/harness";

test("a student lists only preceptors and themselves, and contact details go to the person and administrators", async ({
  admin,
  preceptor,
  ana,
  ben,
}) => {
  expect((await ana.listUsers()).items).toMatchObject([
    { id: ana.id, email: ana.email },
    { id: preceptor.id, email: null },
  ]);
  await ben.editMe({
    version: (await ben.getMe()).version,
    phone: "(212) 555-0142",
  });
  expect(await preceptor.getUser({ id: ben.id })).toMatchObject({
    email: null,
    phone: null,
  });
  expect(await admin.getUser({ id: ben.id })).toMatchObject({
    email: ben.email,
    phone: "(212) 555-0142",
  });
  expect(
    idsOf(
      await admin.listUsers({
        q: "osei",
        role: "student",
        cohortYear: 2028,
        active: "true",
      }),
    ),
  ).toEqual([ben.id]);
});

test("the last active administrator stays, though another is invited", async ({
  school,
  admin,
}) => {
  await admin.inviteUser({
    email: newAddress(),
    fullName: "Not Yet",
    role: "admin",
  });
  await expect(admin.deactivateUser({ id: admin.id })).toBeRefused(
    "last_admin",
  );
  await school.addPerson("admin");
  expect(await admin.deactivateUser({ id: admin.id })).toMatchObject({
    active: false,
  });
});

test("deactivating a student cancels their future bookings, and nobody can book for them", async ({
  admin,
  ana,
  session,
}) => {
  const { id } = await ana.book(session);
  await admin.deactivateUser({ id: ana.id });
  expect(await admin.getBooking({ id })).toMatchObject({
    status: "cancelled",
    cancelCause: "student_left",
  });
  await expect(
    admin.requestBooking({ sessionId: session.id, caseId: ana.case.id }),
  ).toBeRefused("student_inactive", "caseId");
});
