import { expect, idsOf, NOTES, ref, test } from "../support/harness";

test("a transfer takes effect at once, cancels future visits and lists them in the note", async ({
  admin,
  ana,
  ben,
  session,
}) => {
  const { id } = ana.case;
  const booking = await ana.book(session);
  await admin.transferCase({ id, studentId: ben.id, note: "Prefers mornings" });
  expect(await ben.getCase({ id })).toMatchObject({
    status: "transferred",
    statusNote:
      "Prefers mornings\n\nVisits to book again: Wed, Mar 10, 9:00 AM.",
  });
  await expect(ana.getCase({ id })).toBeRefused("not_found");
  expect(await ana.getBooking({ id: booking.id })).toMatchObject({
    cancelCause: "case_transferred",
  });
  await expect(ben.book(session, { caseId: id })).toBeRefused(
    "handover_pending",
    "caseId",
  );
  expect(await ben.acceptCase({ id })).toMatchObject({ status: "open" });
  await expect(ben.acceptCase({ id })).toBeRefused("no_handover");
});

test("an administrator confirms for the student, and the case returns to treatment; credit stays", async ({
  school,
  admin,
  preceptor,
  ana,
  ben,
}) => {
  const { id } = await school.supervise(ana.case);
  await preceptor.approveEntry(ref(await ana.log()));
  await expect(admin.transferCase({ id, studentId: ana.id })).toBeRefused(
    "same_student",
    "studentId",
  );
  await admin.transferCase({ id, studentId: ben.id });
  expect(await admin.acceptCase({ id })).toMatchObject({
    status: "in_treatment",
  });
  expect((await admin.getProgress({ id: ana.id })).items).toMatchObject([
    { category: "Restorative", approvedCount: 1, plannedCount: 0 },
  ]);
  expect((await admin.getProgress({ id: ben.id })).items).toMatchObject([
    { category: "Endodontics", approvedCount: 0, plannedCount: 2 },
    { category: "Restorative", approvedCount: 0, plannedCount: 1 },
  ]);
});

test("the former student keeps their own entries, which can be resubmitted and signed, and sees nothing newer", async ({
  school,
  admin,
  preceptor,
  ana,
  ben,
}) => {
  const { id } = await school.supervise(ana.case);
  const own = await preceptor.returnEntry({
    ...ref(await ana.log()),
    reviewComment: "More detail",
  });
  await admin.transferCase({ id, studentId: ben.id });
  await ben.acceptCase({ id });
  const newer = await ben.log({ of: ana.case, step: 1 });
  expect(idsOf(await ana.listEntries())).toEqual([own.id]);
  await expect(ana.getEntry({ id: newer.id })).toBeRefused("not_found");
  await expect(ben.resubmitEntry({ ...ref(own), notes: NOTES })).toBeRefused(
    "forbidden",
  );
  await expect(ben.withdrawEntry({ id: own.id })).toBeRefused("forbidden");
  const again = await ana.resubmitEntry({ ...ref(own), notes: NOTES });
  expect(again.caseAvailable).toBe(false);
  expect(await preceptor.approveEntry(ref(again))).toMatchObject({
    status: "approved",
    studentId: ana.id,
  });
});

test("a case moves only once its visit has ended, and cannot take a second chair in that time", async ({
  school,
  admin,
  ana,
  ben,
  clock,
  session,
}) => {
  const { id } = ana.case;
  const visit = await ana.book(session);
  const later = await school.addSession({ from: "11:00", to: "14:00" });
  clock.set("2027-03-10 10:00");
  await expect(admin.transferCase({ id, studentId: ben.id })).toBeRefused(
    "in_a_chair",
  );
  await admin.endVisit({ id: visit.id, outcome: "seen" });
  await admin.transferCase({ id, studentId: ben.id });
  await ben.acceptCase({ id });
  await expect(ben.book(later, { caseId: id })).toBeRefused(
    "overlap",
    "caseId",
  );
  await expect(
    ben.swapBookingCase({ id: (await ben.book(later)).id, caseId: id }),
  ).toBeRefused("overlap", "caseId");
});

test("many cases are handed over all or not at all, with one notice for each person", async ({
  school,
  admin,
  ana,
  ben,
}) => {
  const transfers = [ana.case, await school.addCase(ana)].map(({ id }) => ({
    caseId: id,
    studentId: ben.id,
  }));
  await expect(
    admin.transferCases({
      transfers: transfers.with(1, { ...transfers[1], studentId: ana.id }),
    }),
  ).toBeRefused("same_student", "transfers.1.studentId");
  expect(idsOf(await ana.listCases())).toHaveLength(2);
  const before = await ben.notices();
  expect(await admin.transferCases({ transfers })).toEqual({ caseCount: 2 });
  expect(await ben.notices()).toEqual([
    expect.stringContaining("2 cases"),
    ...before,
  ]);
  expect((await ben.getHome()).cases.count).toBe(2);
  expect((await admin.getHome()).stuckHandovers.count).toBe(2);
});

test("a visit that began before its session is neither handed over nor cancelled", async ({
  admin,
  ana,
  ben,
  clock,
  session,
}) => {
  const { id } = await ana.book(session);
  clock.set("2027-03-10 08:30");
  await ana.callForCheck({ id, kind: "start" });
  await expect(
    admin.transferCase({ id: ana.case.id, studentId: ben.id }),
  ).toBeRefused("in_a_chair");

  await admin.closeCase({ id: ana.case.id, reason: "Moved away" });
  expect((await admin.getBooking({ id })).status).not.toBe("cancelled");
});

test("a handover confirms the finished cases with it, or does nothing", async ({
  school,
  admin,
  preceptor,
  ana,
  ben,
}) => {
  const other = await school.addCase(ana);
  const handover = {
    transfers: [{ caseId: other.id, studentId: ben.id }],
    completeIds: [ana.case.id],
  };
  await expect(admin.transferCases(handover)).toBeRefused(
    "nothing_done",
    "completeIds.0",
  );
  expect(idsOf(await ana.listCases())).toHaveLength(2);

  await admin.editCase({ ...ref(ana.case), preceptorId: preceptor.id });
  for (const { id } of ana.case.planSteps)
    await preceptor.approveEntry(ref(await ana.log({ planStepId: id })));
  expect(await admin.transferCases(handover)).toEqual({ caseCount: 2 });
  expect((await ana.listCases()).items).toMatchObject([
    { id: ana.case.id, status: "completed" },
  ]);
});

test("a leaving preceptor's active cases go to a colleague at once, with the entries that wait", async ({
  school,
  admin,
  preceptor,
  otherPreceptor,
  ana,
}) => {
  const closed = await school.addCase(ana);
  for (const each of [ana.case, closed, await school.addCase(ana)])
    await admin.editCase({ ...ref(each), preceptorId: preceptor.id });
  const entry = await ana.log();
  await admin.closeCase({ id: closed.id });
  await admin.deactivateUser({ id: preceptor.id });
  const fromId = preceptor.id;
  await expect(admin.reassignCases({ fromId, toId: ana.id })).toBeRefused(
    "wrong_person",
    "toId",
  );

  const move = { fromId, toId: otherPreceptor.id };
  expect(await admin.reassignCases(move)).toEqual({ caseCount: 2 });
  expect(await otherPreceptor.notices()).toEqual([
    expect.stringContaining("made you the preceptor of 2 cases"),
  ]);
  expect(await otherPreceptor.approveEntry(ref(entry))).toMatchObject({
    status: "approved",
  });
  expect(await admin.getCase({ id: closed.id })).toMatchObject({
    preceptorId: fromId,
  });
  await expect(admin.reassignCases(move)).toBeRefused("no_cases", "fromId");
});
