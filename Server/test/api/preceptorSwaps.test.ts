import { expect, idsOf, test } from "../support/harness";

const DAYS = { firstDate: "2027-03-17", lastDate: "2027-03-31" };

test("a swap hands over the sessions in its range, with their requests, and tells everyone", async ({
  school,
  admin,
  preceptor,
  otherPreceptor,
  ana,
}) => {
  const sessions = await school.addSeries();
  const booking = await ana.book(sessions[1]);
  expect(
    await admin.swapPreceptor({
      fromId: preceptor.id,
      toId: otherPreceptor.id,
      ...DAYS,
    }),
  ).toEqual({ sessionCount: 2 });
  expect(
    idsOf(await admin.listSessions({ personId: otherPreceptor.id })),
  ).toEqual(idsOf(sessions.slice(1)));
  expect(idsOf((await otherPreceptor.getHome()).requests)).toEqual([
    booking.id,
  ]);
  await expect(preceptor.approveBooking({ id: booking.id })).toBeRefused(
    "not_found",
  );
  expect((await preceptor.notices())[0]).toBe(
    "Joan Admin took you off 2 sessions: Clinic A, Wed, Mar 17, 9:00 AM is the first, and the last is on Wed, Mar 24",
  );
  expect((await otherPreceptor.notices())[0]).toContain(
    `has you covering 2 sessions for ${(await preceptor.getMe()).fullName}: Clinic A, Wed, Mar 17, 9:00 AM is the first, and the last is on Wed, Mar 24.`,
  );
  expect(await ana.mail()).toMatchObject([
    { subject: "A change of preceptor" },
  ]);
});

test("a swap mails the one who covers, and names them to the students", async ({
  school,
  admin,
  preceptor,
  otherPreceptor,
  ana,
}) => {
  for (const session of await school.addSeries()) await ana.book(session);
  await admin.swapPreceptor({
    fromId: preceptor.id,
    toId: otherPreceptor.id,
    ...DAYS,
  });
  expect(await otherPreceptor.mail()).toMatchObject([
    { subject: "You are covering for a colleague" },
  ]);
  expect(await ana.mail()).toMatchObject([
    {
      lead: "Dr. Zhou now supervises 2 of your sessions: The first is Clinic A, Wed, Mar 17, 9:00 AM. The last is on Wed, Mar 24. Your bookings stand.",
      about: expect.arrayContaining([otherPreceptor.id]),
    },
  ]);
});

test("where nobody new comes in, the students' notice names nobody", async ({
  school,
  preceptor,
  otherPreceptor,
  ana,
}) => {
  const session = await school.addSession({
    preceptorIds: [preceptor.id, otherPreceptor.id],
  });
  await ana.book(session);
  await preceptor.handOverSession({ id: session.id, toId: otherPreceptor.id });
  expect((await ana.notices())[0]).toBe(
    "Your session has a change of preceptor: Clinic A, Wed, Mar 10, 9:00 AM. Your booking stands",
  );
});

test("the preview warns of a preceptor in two places", async ({
  school,
  admin,
  preceptor,
  otherPreceptor,
}) => {
  await school.addSeries();
  await school.addSession({
    day: "2027-03-17",
    clinicId: (await school.addClinic({ name: "Surgery" })).id,
    preceptorIds: [otherPreceptor.id],
  });
  const { warnings } = await admin.previewPreceptorSwap({
    fromId: preceptor.id,
    toId: otherPreceptor.id,
    ...DAYS,
  });
  expect(warnings.items).toMatchObject([
    { detail: "Dr. Zhou is also in Surgery then." },
  ]);
});

test("a deactivated preceptor's sessions can be handed over, once", async ({
  school,
  admin,
  preceptor,
  otherPreceptor,
}) => {
  await school.addSeries({ preceptorIds: [preceptor.id, otherPreceptor.id] });
  await admin.deactivateUser({ id: preceptor.id });
  const swap = { fromId: preceptor.id, toId: otherPreceptor.id, ...DAYS };
  await admin.swapPreceptor(swap);
  expect((await admin.listSessions()).items.at(-1).preceptorIds).toEqual([
    otherPreceptor.id,
  ]);
  await expect(admin.swapPreceptor(swap)).toBeRefused("no_sessions", "fromId");
});

test("a preceptor hands their own session, with its requests, to a colleague", async ({
  preceptor,
  otherPreceptor,
  ana,
  session,
}) => {
  await ana.book(session);
  const handTo = ({ id }) =>
    preceptor.handOverSession({ id: session.id, toId: id });
  await expect(handTo(preceptor)).toBeRefused("same_person", "toId");
  expect(await handTo(otherPreceptor)).toMatchObject({
    preceptorIds: [otherPreceptor.id],
    bookings: [],
  });
  expect((await otherPreceptor.getQueue()).requests.count).toBe(1);
  expect(await otherPreceptor.mail()).toMatchObject([
    { subject: "You are covering for a colleague" },
  ]);
  await expect(handTo(otherPreceptor)).toBeRefused("forbidden");
});
