import {
  at,
  expect,
  NOTES,
  ref,
  refusalOf,
  test as base,
} from "../support/harness";

const test = base.extend({
  entry: async ({ school, ana }, provide) => {
    await school.supervise(ana.case);
    await provide(await ana.log());
  },
});

const SEND_BACK = { reviewComment: "Add the anesthetic" };

test("approval completes the step, starts treatment and raises the chart", async ({
  preceptor,
  ana,
  entry,
}) => {
  expect(await preceptor.approveEntry(ref(entry))).toMatchObject({
    status: "approved",
    reviewerId: preceptor.id,
  });
  expect(await ana.getCase({ id: entry.caseId })).toMatchObject({
    status: "in_treatment",
    planSteps: [{ done: true }, { done: false }],
  });
  expect((await ana.getProgress({ id: ana.id })).items).toMatchObject([
    { category: "Endodontics", approvedCount: 0 },
    { category: "Restorative", approvedCount: 1 },
  ]);
});

test("a step has one submitted or approved entry", async ({
  preceptor,
  ana,
  entry,
}) => {
  await expect(ana.log()).toBeRefused("step_logged", "planStepId");
  const returned = await preceptor.returnEntry({ ...ref(entry), ...SEND_BACK });
  await preceptor.approveEntry(ref(await ana.log()));
  await expect(
    ana.resubmitEntry({ ...ref(returned), notes: NOTES }),
  ).toBeRefused("step_logged");
});

test("an entry names a step of its case and a time that has come", async ({
  ana,
  ben,
}) => {
  await expect(ana.log({ planStepId: ben.case.planSteps[0].id })).toBeRefused(
    "step_unavailable",
    "planStepId",
  );
  await expect(ana.log({ performedAt: at("2027-03-01 09:00") })).toBeRefused(
    "in_the_future",
    "performedAt",
  );
});

test("a returned entry is resubmitted with another step, session and time, and keeps its history", async ({
  preceptor,
  ana,
  clock,
  session,
  entry,
}) => {
  await ana.book(session);
  await expect(preceptor.returnEntry(ref(entry))).toBeRefused(
    "invalid",
    "reviewComment",
  );
  const returned = await preceptor.returnEntry({ ...ref(entry), ...SEND_BACK });
  clock.set("2027-03-10 11:00");
  const changes = {
    planStepId: ana.case.planSteps[1].id,
    sessionId: session.id,
    notes: "Lidocaine",
  };
  const again = await ana.resubmitEntry({
    ...ref(returned),
    ...changes,
    performedAt: at("2027-03-10 10:30"),
  });
  expect(again).toMatchObject({
    ...changes,
    status: "submitted",
    reviewComment: null,
    performedAt: "2027-03-10T15:30:00+00:00",
  });
  expect(again.history.map(({ text }) => text)).toEqual([
    NOTES,
    SEND_BACK.reviewComment,
    "Lidocaine",
  ]);
});

test("an approval names the version that was read", async ({
  preceptor,
  ana,
  entry,
}) => {
  await ana.resubmitEntry({
    ...ref(await preceptor.returnEntry({ ...ref(entry), ...SEND_BACK })),
    notes: "Changed",
  });
  await expect(preceptor.approveEntry(ref(entry))).toBeRefused("stale_version");
});

test("an approved entry is locked, and takes an addendum", async ({
  preceptor,
  ana,
  entry,
}) => {
  const addendum = { id: entry.id, text: "Tooth 30, not 31" };
  await expect(ana.addAddendum(addendum)).toBeRefused("awaits_review");
  const approved = await preceptor.approveEntry(ref(entry));
  await expect(
    ana.resubmitEntry({ ...ref(approved), notes: "Changed" }),
  ).toBeRefused("already_decided");
  await expect(ana.withdrawEntry({ id: entry.id })).toBeRefused(
    "already_decided",
  );
  expect((await refusalOf(preceptor.approveEntry(ref(entry)))).detail).toBe(
    "This entry was already approved by Dr. Okafor.",
  );
  expect(await ana.addAddendum(addendum)).toMatchObject({
    notes: NOTES,
    status: "approved",
    history: [{}, {}, { kind: "addendum", text: addendum.text }],
  });
});

test("a withdrawn entry frees its step and cannot come back", async ({
  admin,
  preceptor,
  ana,
  entry,
}) => {
  const withdrawn = await admin.withdrawEntry({ id: entry.id });
  await expect(preceptor.approveEntry(ref(withdrawn))).toBeRefused(
    "entry_withdrawn",
  );
  await expect(
    ana.resubmitEntry({ ...ref(withdrawn), notes: NOTES }),
  ).toBeRefused("entry_withdrawn");
  expect(await ana.log()).toMatchObject({ status: "submitted" });
});

test("revoking an approval returns the entry, reopens the step and the case, and lowers the chart", async ({
  preceptor,
  ana,
  entry,
}) => {
  const approved = await preceptor.approveEntry(ref(entry));
  await preceptor.approveEntry(ref(await ana.log({ step: 1 })));
  await preceptor.completeCase({ id: entry.caseId });
  await expect(preceptor.revokeApproval(ref(approved))).toBeRefused(
    "invalid",
    "reason",
  );
  expect(
    await preceptor.revokeApproval({ ...ref(approved), reason: "Open margin" }),
  ).toMatchObject({ status: "returned", reviewComment: "Open margin" });
  expect(await ana.getCase({ id: entry.caseId })).toMatchObject({
    status: "in_treatment",
    planSteps: [{ done: false }, { done: true }],
  });
  expect((await ana.getProgress({ id: ana.id })).items).toMatchObject([
    { category: "Endodontics", approvedCount: 1 },
    { category: "Restorative", approvedCount: 0 },
  ]);
});

test("nobody signs their own work, even after a change of role", async ({
  server,
  ana,
  entry,
}) => {
  await server.sql("update users set role = 'preceptor' where id = $1", ana.id);
  await server.sql(
    "update cases set preceptor_id = student_id where id = $1",
    entry.caseId,
  );
  await expect(ana.approveEntry(ref(entry))).toBeRefused("own_work");
});

test.for(["2027-03-10 11:30", "2027-03-11 08:00"])(
  "signing a visit's entry on %s approves its undecided request",
  async (wallTime, { server, preceptor, ana, clock, session }) => {
    const { id } = await ana.book(session);
    clock.set("2027-03-10 11:00");
    const entry = await ana.log({ sessionId: session.id });
    clock.set(wallTime);
    await server.runJob("tend-bookings");
    await preceptor.approveEntry(ref(entry));
    expect(await ana.getBooking({ id })).toMatchObject({
      status: "approved",
      cancelCause: null,
    });
  },
);
