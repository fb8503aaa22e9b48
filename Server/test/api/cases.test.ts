import { expect, idsOf, PLAN, ref, test } from "../support/harness";

test("a case opens with its plan in order, and its people are told", async ({
  school,
  ana,
  preceptor,
}) => {
  const opened = await school.addCase(ana, {
    caseCode: "P-77",
    preceptorId: preceptor.id,
  });
  expect(opened).toMatchObject({
    status: "open",
    preceptorName: "Dr. Okafor",
    planSteps: PLAN.map((step, index) => ({
      ...step,
      order: index + 1,
      done: false,
    })),
  });
  for (const person of [ana, preceptor])
    expect((await person.notices())[0]).toBe(
      "Joan Admin assigned case P-77 to you",
    );
});

test("each fault in a new case is reported at its field", async ({
  school,
  ana,
  preceptor,
}) => {
  await expect(
    school.addCase(ana, { caseCode: ana.case.caseCode.toLowerCase() }),
  ).toBeRefused("duplicate", "caseCode");
  await expect(
    school.addCase(ana, {
      planSteps: [PLAN[0], { ...PLAN[1], procedureCode: "D33" }],
    }),
  ).toBeRefused("invalid", "planSteps.1.procedureCode");
  await expect(school.addCase(preceptor)).toBeRefused(
    "wrong_person",
    "studentId",
  );
  await expect(school.addCase(ana, { preceptorId: ana.id })).toBeRefused(
    "wrong_person",
    "preceptorId",
  );
});

test("cases are searched by code, literally, and filtered by state", async ({
  school,
  admin,
  ana,
}) => {
  const closed = await admin.closeCase({
    id: (await school.addCase(ana, { caseCode: "Z_100%" })).id,
  });
  for (const q of ["z_1", "%"])
    expect(idsOf(await ana.listCases({ q }))).toEqual([closed.id]);
  expect(idsOf(await ana.listCases({ status: "closed" }))).toEqual([closed.id]);
  expect(idsOf(await ana.listCases({ status: "active" }))).toEqual([
    ana.case.id,
  ]);
});

test("a plan is reordered, added to and cut in one edit", async ({
  admin,
  ana,
}) => {
  const kept = ana.case.planSteps[1];
  const { planSteps } = await admin.editCase({
    ...ref(ana.case),
    planSteps: [kept, { ...PLAN[0], procedureCode: "d2392" }],
  });
  expect(planSteps).toMatchObject([
    { id: kept.id, order: 1 },
    { procedureCode: "D2392", order: 2 },
  ]);
  await expect(
    admin.editCase({ ...ref(ana.case), discipline: "Endodontics" }),
  ).toBeRefused("stale_version");
});

test("a step with an entry cannot change or go, and another case's step cannot be taken", async ({
  admin,
  ana,
  ben,
}) => {
  await ana.log();
  const [logged, other] = ana.case.planSteps;
  const replan = (...planSteps) =>
    admin.editCase({ ...ref(ana.case), planSteps });
  await expect(replan(other)).toBeRefused("step_has_entry", "planSteps");
  await expect(replan({ ...logged, category: "Surgery" })).toBeRefused(
    "step_has_entry",
  );
  await expect(replan(logged, ben.case.planSteps[0])).toBeRefused(
    "step_unavailable",
    "planSteps.1.id",
  );
});

test("completion needs every step done and a confirmation, and cancels future bookings", async ({
  school,
  preceptor,
  ana,
  session,
}) => {
  const { id } = await school.supervise(ana.case);
  const booking = await ana.book(session);
  await expect(preceptor.completeCase({ id })).toBeRefused("nothing_done");
  await preceptor.approveEntry(ref(await ana.log()));
  await expect(preceptor.completeCase({ id })).toBeRefused("steps_left");
  await preceptor.approveEntry(ref(await ana.log({ step: 1 })));
  expect((await preceptor.getHome()).cases.items).toMatchObject([
    { id, status: "in_treatment" },
  ]);
  expect(await preceptor.completeCase({ id })).toMatchObject({
    status: "completed",
    visits: [],
  });
  expect(await ana.getBooking({ id: booking.id })).toMatchObject({
    cancelCause: "case_ended",
  });
  await expect(ana.log()).toBeRefused("case_ended");
});

test("a case is not closed while an entry awaits review; once closed it takes no entries until reopened", async ({
  admin,
  ana,
  session,
}) => {
  const { id } = ana.case;
  await ana.book(session);
  const entry = await ana.log();
  await expect(admin.closeCase({ id })).toBeRefused("review_pending");
  await ana.withdrawEntry({ id: entry.id });
  expect(await admin.closeCase({ id, reason: "Moved away" })).toMatchObject({
    status: "closed",
    statusNote: "Moved away",
    visits: [],
  });
  expect(await ana.mail()).toMatchObject([
    { subject: "A booking was cancelled" },
  ]);
  await expect(ana.log()).toBeRefused("case_ended");
  expect(await admin.reopenCase({ id })).toMatchObject({
    status: "open",
    statusNote: null,
  });
  await expect(admin.reopenCase({ id })).toBeRefused("case_active");
});
