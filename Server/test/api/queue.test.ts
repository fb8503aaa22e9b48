import { expect, idsOf, PLAN, test } from "../support/harness";

test("the queue holds what waits for this preceptor, oldest first", async ({
  school,
  preceptor,
  otherPreceptor,
  ana,
  ben,
  session,
}) => {
  const later = await school.addSession({ day: "2027-03-11" });
  const requests = [await ben.book(later), await ana.book(session)];
  const entries = [await ben.log(), await ana.log()];
  for (const student of [ben, ana])
    await student.addStep({ id: student.case.id, ...PLAN[0] });
  const queue = await preceptor.getQueue();
  expect([queue.requests, queue.entries, queue.proposals].map(idsOf)).toEqual(
    [requests, entries, [ben.case, ana.case]].map(idsOf),
  );
  expect(Object.values(await otherPreceptor.getQueue())).toEqual(
    Array(5).fill({ count: 0, items: [] }),
  );
});

test("administrators see entries that waited three days, and requests close to their session", async ({
  admin,
  ana,
  clock,
  session,
}) => {
  await ana.book(session);
  await ana.log();
  const stuckAt = async (time) => {
    clock.set(time);
    const { entries, stuckRequests } = await admin.getHome();
    return [entries.count, stuckRequests.count];
  };
  expect(await stuckAt("2027-03-04 07:59")).toEqual([0, 0]);
  expect(await stuckAt("2027-03-04 08:01")).toEqual([1, 0]);
  expect(await stuckAt("2027-03-09 09:01")).toEqual([1, 1]);
});

test("a selection is approved with a result for each, and one notice for each student", async ({
  school,
  admin,
  preceptor,
  otherPreceptor,
  ana,
  ben,
  session,
}) => {
  const [second, foreign] = [
    await school.addSession({ day: "2027-03-11" }),
    await school.addSession({
      day: "2027-03-12",
      preceptorIds: [otherPreceptor.id],
    }),
  ];
  const ids = idsOf([
    await ana.book(session),
    await ben.book(session),
    await ben.book(foreign),
    await ana.book(second),
  ]);
  await admin.declineBooking({ id: ids[1], reason: "Not ready" });
  const before = await ana.notices();
  expect((await preceptor.approveBookings({ ids })).items).toEqual(
    [
      null,
      expect.stringContaining("Joan Admin"),
      expect.stringMatching(/not available/i),
      null,
    ].map((refusal, index) => ({ id: ids[index], refusal })),
  );
  expect(idsOf(await admin.listBookings({ status: "approved" }))).toEqual([
    ids[0],
    ids[3],
  ]);
  expect(await ana.notices()).toEqual([
    expect.stringContaining("2"),
    ...before,
  ]);
});
