import { COMPLAINT, expect, NOTES, ref, test } from "../support/harness";

test("a notice links to its subject and gets its text when read, so a new name shows", async ({
  preceptor,
  ana,
  session,
}) => {
  await ana.book(session);
  await ana.editMe({
    version: (await ana.getMe()).version,
    fullName: "Ana 100%s Ruiz",
  });
  expect((await preceptor.listNotices()).items[0]).toMatchObject({
    text: "Ana 100%s Ruiz requested a chair: Clinic A, Wed, Mar 10, 9:00 AM",
    link: `/sessions/${session.id}`,
    read: false,
  });
});

test("notices are read one by one or all at once, for the caller alone", async ({
  school,
  ana,
  ben,
}) => {
  await school.addCase(ana);
  const unread = async (person) => (await person.getHome()).notices.count;
  await ana.readNotice({ id: (await ana.listNotices()).items[0].id });
  expect(await unread(ana)).toBe(1);
  await ana.readAllNotices();
  expect([await unread(ana), await unread(ben)]).toEqual([0, 1]);
});

test("a call to act stops being unread once anyone has acted", async ({
  admin,
  preceptor,
  ana,
  session,
}) => {
  await admin.approveBooking({ id: (await ana.book(session)).id });
  expect((await preceptor.listNotices()).items[0]).toMatchObject({
    text: expect.stringContaining("requested a chair"),
    read: true,
  });
});

test("nobody hears of their own action, and many of a kind become one", async ({
  school,
  admin,
  ana,
}) => {
  const sessions = await school.addSeries();
  for (const session of sessions) await ana.book(session);
  await admin.cancelSession({ id: sessions[0].id, scope: "series" });
  expect(await ana.notices()).toEqual([
    "3 of your sessions were cancelled: Clinic A, Wed, Mar 10, 9:00 AM is the first, and the last is on Wed, Mar 24. Tell any patients who were coming, and book again in Schedule",
    expect.stringContaining("assigned case"),
  ]);
  expect(await ana.mail()).toHaveLength(1);
  expect(await admin.notices()).toEqual([]);
});

test("a preceptor hears which sessions they were given, and what to do", async ({
  school,
  preceptor,
}) => {
  await school.addSeries();
  expect((await preceptor.notices())[0]).toBe(
    "Joan Admin gave you 3 sessions to supervise: Clinic A, Wed, Mar 10, 9:00 AM is the first, and the last is on Wed, Mar 24. Schedule shows them, and Queue their chair requests",
  );
});

test("notices and mail carry no complaint or note", async ({
  preceptor,
  ana,
  session,
}) => {
  const { id } = await ana.book(session, { note: NOTES });
  await preceptor.returnEntry({
    ...ref(await ana.log({ sessionId: session.id })),
    reviewComment: NOTES,
  });
  await preceptor.cancelBooking({ id, reason: COMPLAINT });
  const told = JSON.stringify([
    await ana.notices(),
    await preceptor.notices(),
    await ana.mail(),
  ]);
  expect(told).toContain("returned your entry");
  expect(told).not.toMatch(new RegExp(`${COMPLAINT}|${NOTES}`));
});
