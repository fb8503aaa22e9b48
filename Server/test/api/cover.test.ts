import { expect, idsOf, ref, test } from "../support/harness";

test("a live booking gives the session's preceptor that case alone", async ({
  school,
  preceptor,
  ana,
  session,
}) => {
  await school.addCase(ana);
  expect(idsOf(await preceptor.listCases())).toEqual([]);
  const { id } = await ana.book(session);
  expect(idsOf(await preceptor.listCases())).toEqual([ana.case.id]);
  await ana.cancelBooking({ id });
  expect(idsOf(await preceptor.listCases())).toEqual([]);
});

test("cover lasts until 14 days after the session", async ({
  preceptor,
  ana,
  clock,
  session,
}) => {
  await preceptor.approveBooking({ id: (await ana.book(session)).id });
  clock.set("2027-03-24 11:00");
  expect(idsOf(await preceptor.listCases())).toEqual([ana.case.id]);
  clock.set("2027-03-24 13:01");
  await expect(preceptor.getCase({ id: ana.case.id })).toBeRefused("not_found");
});

test("cover outlasts that while the visit's entry awaits review, and ends with the signature", async ({
  preceptor,
  ana,
  ben,
  clock,
  session,
}) => {
  for (const student of [ana, ben])
    await preceptor.approveBooking({ id: (await student.book(session)).id });
  clock.set("2027-03-10 11:00");
  const entry = await ana.log({ sessionId: session.id });
  clock.set("2027-03-29 08:00");
  expect(idsOf(await preceptor.listCases())).toEqual([ana.case.id]);
  expect(await preceptor.approveEntry(ref(entry))).toMatchObject({
    status: "approved",
  });
  expect(idsOf(await preceptor.listCases())).toEqual([]);
});

test("an entry names a session only with a live booking for that case, or a duty", async ({
  school,
  admin,
  preceptor,
  ana,
  ben,
  clock,
  session,
}) => {
  await ana.book(session, { caseId: (await school.addCase(ana)).id });
  await admin.createRotation({
    name: "Urgent care",
    clinicId: school.clinic.id,
    studentIds: [ben.id],
    weekdays: [3],
    firstDate: "2027-03-10",
    lastDate: "2027-03-10",
  });
  clock.set("2027-03-10 11:00");
  await expect(ana.log({ sessionId: session.id })).toBeRefused(
    "not_booked",
    "sessionId",
  );
  expect(
    await preceptor.approveEntry(ref(await ben.log({ sessionId: session.id }))),
  ).toMatchObject({ status: "approved" });
});

test("an entry that no active preceptor supervises shows on the administrators' Home", async ({
  school,
  admin,
  preceptor,
  ana,
}) => {
  await school.supervise(ana.case);
  const entry = await ana.log();
  expect(idsOf((await admin.getHome()).entries)).toEqual([]);
  await admin.deactivateUser({ id: preceptor.id });
  expect(idsOf((await admin.getHome()).entries)).toEqual([entry.id]);
});
