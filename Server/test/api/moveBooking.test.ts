import { expect, test } from "../support/harness";

test("a move trades the old booking for a new request with the same case, steps and note", async ({
  school,
  ana,
  session,
}) => {
  const old = await ana.book(session, {
    note: "Bring shade guide",
    planStepIds: [ana.case.planSteps[0].id],
  });
  const overlapping = await school.addSession({ from: "11:00", to: "14:00" });
  expect(
    await ana.moveBooking({ id: old.id, sessionId: overlapping.id }),
  ).toMatchObject({
    sessionId: overlapping.id,
    status: "requested",
    caseId: old.caseId,
    note: old.note,
    plannedSteps: old.plannedSteps,
  });
  expect(await ana.getBooking({ id: old.id })).toMatchObject({
    status: "cancelled",
    cancelCause: "moved",
  });
});

test("a student hears once that staff moved her booking, and nothing of her own move", async ({
  school,
  admin,
  ana,
}) => {
  const [first, second, last] = await school.addSeries();
  const booked = await ana.book(first);
  const earlier = await ana.notices();
  const { id } = await ana.moveBooking({ id: booked.id, sessionId: second.id });
  await admin.moveBooking({ id, sessionId: last.id });
  const text =
    "Joan Admin moved your booking to another session: Clinic A, Wed, Mar 24, 9:00 AM, in place of Clinic A, Wed, Mar 17, 9:00 AM. Tell your patient when and where to come";
  expect(await ana.notices()).toEqual([text, ...earlier]);
  expect(await ana.mail()).toMatchObject([
    {
      subject: "A booking was moved",
      lead: `${text}.`,
      link: expect.stringContaining(last.id),
    },
  ]);
});

test("a refused move keeps the old slot", async ({
  school,
  ana,
  ben,
  session,
}) => {
  const old = await ana.book(session);
  const full = await school.addSession({ day: "2027-03-11", capacity: 1 });
  await ben.book(full);
  await expect(ana.moveBooking({ id: old.id, sessionId: full.id })).toBeRefused(
    "slot_unavailable",
  );
  await expect(
    ana.moveBooking({ id: old.id, sessionId: session.id }),
  ).toBeRefused("same_session");
  expect(await ana.getBooking({ id: old.id })).toEqual(old);
});

test("inside the cutoff only staff move a booking", async ({
  school,
  admin,
  ana,
  clock,
  session,
}) => {
  const move = {
    id: (await ana.book(session)).id,
    sessionId: (await school.addSession({ day: "2027-03-17" })).id,
  };
  clock.set("2027-03-09 23:00");
  await expect(ana.moveBooking(move)).toBeRefused("inside_cutoff");
  expect(await admin.moveBooking(move)).toMatchObject({
    studentId: ana.id,
    status: "approved",
  });
});

test("a preceptor moves a booking of a case that they only cover", async ({
  school,
  preceptor,
  ana,
  session,
}) => {
  const { id } = await ana.book(session);
  const next = await school.addSession({ day: "2027-03-17" });
  expect(await preceptor.moveBooking({ id, sessionId: next.id })).toMatchObject(
    { sessionId: next.id, status: "approved" },
  );
});

test("a booking cannot be moved onto the student who took over its case", async ({
  school,
  admin,
  ana,
  ben,
  clock,
  session,
}) => {
  const { id, caseId } = await ana.book(session);
  const next = await school.addSession({ day: "2027-03-17" });
  clock.set("2027-03-10 10:00");
  await admin.endVisit({ id, outcome: "patient_no_show" });
  await admin.transferCase({ id: caseId, studentId: ben.id });
  await ben.acceptCase({ id: caseId });
  await expect(admin.moveBooking({ id, sessionId: next.id })).toBeRefused(
    "case_transferred",
  );
});

test("a preceptor cannot move a booking into another's session", async ({
  school,
  preceptor,
  otherPreceptor,
  ana,
  session,
}) => {
  const { id } = await ana.book(session);
  const others = await school.addSession({
    day: "2027-03-17",
    preceptorIds: [otherPreceptor.id],
  });
  await expect(preceptor.moveBooking({ id, sessionId: others.id })).toBeRefused(
    "forbidden",
  );
});

test("the student and staff find slots to move to from any day on", async ({
  school,
  admin,
  otherPreceptor,
  ana,
}) => {
  const [first, , last] = await school.addSeries();
  const asked = {
    movingBookingId: (await ana.book(first)).id,
    from: "2027-03-18",
  };
  for (const person of [ana, admin])
    expect((await person.listOpenSlots(asked)).items).toMatchObject([
      { id: last.id },
    ]);
  await expect(otherPreceptor.listOpenSlots({})).toBeRefused("forbidden");
});

test("staff find the slots that a case's student is free for, if they may see the case", async ({
  school,
  admin,
  preceptor,
  ana,
  ben,
}) => {
  const [first, second, last] = await school.addSeries();
  await ana.book(first);
  const asked = { caseId: ana.case.id };
  for (const person of [preceptor, admin]) {
    const ids = (await person.listOpenSlots(asked)).items.map(({ id }) => id);
    expect(ids).toEqual([second.id, last.id]);
  }
  await expect(ben.listOpenSlots(asked)).toBeRefused("not_found");
});
