import { at, expect, ref, test as base } from "../support/harness";

const test = base.extend({
  /** One slot, which Ana holds. */
  full: async ({ school, ana }, provide) => {
    const session = await school.addSession({ capacity: 1 });
    await provide({ ...session, bookingId: (await ana.book(session)).id });
  },
});

const seenBy = (student, { id }) => student.getSession({ id });

test("only a full session has a waitlist, and a student joins it once", async ({
  school,
  ana,
  ben,
  full,
}) => {
  await expect(
    ben.wait(await school.addSession({ day: "2027-03-11" })),
  ).toBeRefused("not_full");
  await expect(ana.wait(full)).toBeRefused("already_booked");
  await ben.wait(full);
  await expect(ben.wait(full)).toBeRefused("already_waiting");
});

test("each student sees only their own place, which moves up as others leave", async ({
  ben,
  cy,
  full,
}) => {
  const first = await ben.wait(full);
  await cy.wait(full);
  expect(await seenBy(cy, full)).toMatchObject({
    waitlistPosition: 2,
    waitlist: [{ studentId: cy.id }],
  });
  await ben.leaveWaitlist({ id: first.id });
  expect((await cy.getHome()).waitlist).toMatchObject([{ position: 1 }]);
});

test("before the cutoff a freed slot goes to the first student as a request, with a notice and a mail", async ({
  ana,
  ben,
  cy,
  full,
}) => {
  await ben.wait(full, { note: "Second try" });
  await cy.wait(full);
  await ana.cancelBooking({ id: full.bookingId });
  expect(await seenBy(ben, full)).toMatchObject({
    waitlistPosition: null,
    bookings: [{ status: "requested", note: "Second try" }],
  });
  expect((await ben.notices())[0]).toContain("is held for you");
  expect(await ben.mail()).toMatchObject([
    { subject: "A chair opened up for you" },
  ]);
  expect(await seenBy(cy, full)).toMatchObject({
    waitlistPosition: 1,
    ownBooking: null,
  });
});

test("a student who is no longer eligible is passed over and keeps their place", async ({
  school,
  ana,
  ben,
  cy,
  full,
}) => {
  await ben.wait(full);
  await cy.wait(full);
  await ben.book(await school.addSession({ from: "11:00", to: "14:00" }));
  await ana.cancelBooking({ id: full.bookingId });
  expect(await seenBy(cy, full)).toMatchObject({
    ownBooking: { status: "requested" },
  });
  expect(await seenBy(ben, full)).toMatchObject({
    waitlistPosition: 1,
    ownBooking: null,
  });
});

test("a student who becomes eligible again gets the slot that stayed free", async ({
  ana,
  ben,
  full,
}) => {
  await ben.wait(full);
  const away = await ben.addTimeAway({
    studentId: ben.id,
    reason: "Externship",
    firstDate: "2027-03-10",
    lastDate: "2027-03-10",
  });
  await ana.cancelBooking({ id: full.bookingId });
  expect((await seenBy(ben, full)).ownBooking).toBeNull();
  await ben.removeTimeAway({ id: away.id });
  expect((await seenBy(ben, full)).ownBooking).toMatchObject({
    status: "requested",
  });
});

test("raising the capacity serves the waitlist", async ({
  admin,
  ben,
  cy,
  full,
}) => {
  await ben.wait(full);
  await cy.wait(full);
  expect(await admin.editSession({ ...ref(full), capacity: 3 })).toMatchObject({
    bookedCount: 3,
    waitlist: [],
  });
});

test("inside the cutoff everyone waiting is told once, and the first to take the slot has it", async ({
  server,
  admin,
  ben,
  cy,
  clock,
  full,
}) => {
  await ben.wait(full);
  await cy.wait(full);
  clock.set("2027-03-09 20:00");
  await admin.cancelBooking({ id: full.bookingId });
  await server.runJob("tend-bookings");
  for (const student of [ben, cy])
    expect(await student.mail()).toMatchObject([
      { subject: "A chair is free" },
    ]);
  const taken = await cy.book(full);
  await expect(ben.book(full)).toBeRefused("slot_unavailable");
  await admin.cancelBooking({ id: taken.id });
  expect(await ben.mail()).toHaveLength(2);
});

test("a place goes when its case is closed or its session is cancelled", async ({
  admin,
  ben,
  cy,
  full,
}) => {
  await ben.wait(full);
  await cy.wait(full);
  await admin.closeCase({ id: ben.case.id });
  expect((await seenBy(admin, full)).waitlist).toMatchObject([
    { studentId: cy.id, position: 1 },
  ]);
  expect((await admin.cancelSession({ id: full.id })).waitlist).toEqual([]);
  expect((await cy.notices())[0]).toContain("Session cancelled");
});

test("a place lapses when the session starts, and counts again if the session is put off", async ({
  server,
  admin,
  ben,
  clock,
  full,
}) => {
  await ben.wait(full);
  clock.set("2027-03-10 09:05");
  await server.runJob("tend-bookings");
  expect((await ben.getHome()).waitlist).toEqual([]);
  await admin.editSession({
    ...ref(full),
    start: at("2027-03-12 09:00"),
    end: at("2027-03-12 12:00"),
  });
  expect(await seenBy(ben, full)).toMatchObject({ waitlistPosition: 1 });
  expect((await ben.notices())[0]).toContain("Your session moved");
});
