import { expect, idsOf, NOTES, PLAN, csv, ref, test } from "../support/harness";

const CROWN = { procedureCode: "D2740", description: "Crown", site: "3" };

test("a step is tidied as typed, and filled from the school's list or the code's range", async ({
  admin,
  ana,
}) => {
  await admin.importProcedures({
    file: csv("Code,Description,Category", "D2740,Crown,Fixed"),
  });
  const add = (step) => admin.addStep({ id: ana.case.id, ...step });
  expect(
    await add({ procedureCode: "d2740", site: "#03 dom", phase: "definitive" }),
  ).toMatchObject({
    procedureCode: "D2740",
    description: "Crown",
    category: "Fixed",
    site: "3 MOD",
    phase: "definitive",
    state: "planned",
    order: 3,
  });
  expect(
    await add({
      procedureCode: "D4341",
      description: "Scaling",
      site: "upper left",
    }),
  ).toMatchObject({ category: "Periodontics", site: "UL" });
  await expect(add({ procedureCode: "D4341" })).toBeRefused(
    "invalid",
    "description",
  );
  await expect(add({ ...CROWN, site: "33" })).toBeRefused("invalid", "site");
  for (const q of ["d27", "CROWN"])
    expect((await ana.listProcedures({ q })).items).toMatchObject([
      { procedureCode: "D2740" },
    ]);
});

test("only an administrator names a new category", async ({ admin, ana }) => {
  const step = { id: ana.case.id, ...CROWN, category: "Crowns" };
  await expect(ana.addStep(step)).toBeRefused("unknown_category", "category");
  await admin.addStep(step);
  expect(await ana.addStep({ ...step, category: "crowns " })).toMatchObject({
    category: "Crowns",
  });
});

test("a proposal is returned, proposed again and accepted, and only then counts", async ({
  school,
  preceptor,
  ana,
}) => {
  const { id } = await school.supervise(ana.case);
  const waiting = () =>
    Promise.all(
      [preceptor, ana].map(
        async (person) => (await person.getHome()).proposals.count,
      ),
    );
  const first = await ana.addStep({ id, ...CROWN });
  expect(await ana.getCase({ id })).toMatchObject({
    stepCount: 2,
    proposedCount: 1,
  });
  expect(await waiting()).toEqual([1, 0]);
  const returned = await preceptor.returnStep({
    ...ref(first),
    reason: "Wrong tooth",
  });
  expect(returned).toMatchObject({ state: "returned", reason: "Wrong tooth" });
  expect(await waiting()).toEqual([0, 1]);
  await expect(ana.log({ planStepId: first.id })).toBeRefused(
    "step_unavailable",
    "planStepId",
  );
  const second = await ana.editStep({ ...ref(returned), ...CROWN, site: "4" });
  await expect(preceptor.acceptStep(ref(first))).toBeRefused("stale_version");
  const accepted = await preceptor.acceptStep(ref(second));
  expect(accepted).toMatchObject({ state: "planned", site: "4", reason: null });
  await expect(preceptor.acceptStep(ref(accepted))).toBeRefused(
    "already_decided",
  );
  await expect(ana.editStep({ ...ref(accepted), ...CROWN })).toBeRefused(
    "step_accepted",
  );
  await expect(ana.removeStep({ id: accepted.id })).toBeRefused(
    "step_accepted",
  );
  expect(await ana.getCase({ id })).toMatchObject({
    stepCount: 3,
    proposedCount: 0,
  });
});

test("returning a proposal that already has records withdraws it, since its student could not change it", async ({
  school,
  preceptor,
  ana,
}) => {
  const { id } = await school.supervise(ana.case);
  await ana.withdrawEntry({
    id: (await ana.log({ planStepId: undefined, actualStep: CROWN })).id,
  });
  const proposal = (await ana.getCase({ id })).planSteps[2];
  expect(
    await preceptor.returnStep({ ...ref(proposal), reason: "Not needed" }),
  ).toMatchObject({ state: "withdrawn", reason: "Not needed" });
  expect((await ana.getHome()).proposals.count).toBe(0);
});

test("an editor opened before a step was added cannot undo it, and a later edit keeps proposals", async ({
  admin,
  ana,
}) => {
  const { id, planSteps } = ana.case;
  const proposal = await ana.addStep({ id, ...CROWN });
  await expect(admin.editCase({ ...ref(ana.case), planSteps })).toBeRefused(
    "stale_version",
  );
  const edited = await admin.editCase({
    ...ref(await admin.getCase({ id })),
    planSteps: planSteps.toReversed(),
  });
  expect(idsOf(edited.planSteps)).toEqual(
    idsOf([...planSteps.toReversed(), proposal]),
  );
});

test("a withdrawn step cannot be rewritten through the case editor", async ({
  admin,
  ana,
}) => {
  const { id, planSteps } = ana.case;
  await admin.withdrawStep({ id: planSteps[1].id, reason: "Referred" });
  await expect(
    admin.editCase({
      ...ref(await admin.getCase({ id })),
      planSteps: [planSteps[0], { ...planSteps[1], ...CROWN }],
    }),
  ).toBeRefused("step_withdrawn", "planSteps.1.procedureCode");
});

test("a progress note earns nothing, and keeps its step from changing or going", async ({
  admin,
  ana,
  clock,
  session,
}) => {
  const [step] = ana.case.planSteps;
  const note = {
    id: ana.case.id,
    planStepId: step.id,
    performedAt: clock.now().toISOString(),
    notes: NOTES,
  };
  await expect(
    ana.addProgressNote({ ...note, sessionId: session.id }),
  ).toBeRefused("not_booked", "sessionId");
  await ana.addProgressNote(note);
  expect(await ana.addProgressNote(note)).toMatchObject({
    status: "open",
    doneCount: 0,
    toReviewCount: 0,
    progressNotes: Array(2).fill({ notes: NOTES, studentName: "Ana Moreno" }),
  });
  await expect(admin.editStep({ ...ref(step), ...CROWN })).toBeRefused(
    "step_has_entry",
  );
  await expect(admin.removeStep({ id: step.id })).toBeRefused("step_has_entry");
  expect(await ana.log()).toMatchObject({ status: "submitted" });
});

test("a withdrawn step no longer blocks completion, but a proposal does", async ({
  school,
  preceptor,
  ana,
}) => {
  const { id, planSteps } = await school.supervise(ana.case);
  const withdraw = (index) =>
    preceptor.withdrawStep({ id: planSteps[index].id, reason: "Referred" });
  const entry = await ana.log();
  await expect(withdraw(0)).toBeRefused("review_pending");
  await preceptor.approveEntry(ref(entry));
  await expect(withdraw(0)).toBeRefused("step_done");
  await expect(preceptor.completeCase({ id })).toBeRefused("steps_left");
  expect(await withdraw(1)).toMatchObject({
    state: "withdrawn",
    reason: "Referred",
  });
  await expect(ana.log({ step: 1 })).toBeRefused("step_unavailable");
  const proposal = await ana.addStep({ id, ...CROWN });
  await expect(preceptor.completeCase({ id })).toBeRefused("review_pending");
  await ana.removeStep({ id: proposal.id });
  expect(idsOf((await preceptor.getQueue()).cases)).toEqual([id]);
  expect(await preceptor.completeCase({ id })).toMatchObject({
    status: "completed",
    stepCount: 1,
  });
  await expect(ana.addStep({ id, ...CROWN })).toBeRefused("case_ended");
});

test("a plan with every step withdrawn cannot be completed", async ({
  school,
  admin,
  ana,
}) => {
  const { id, planSteps } = await school.addCase(ana, { planSteps: [PLAN[0]] });
  await admin.withdrawStep({ id: planSteps[0].id, reason: "Declined" });
  await expect(admin.completeCase({ id })).toBeRefused("nothing_done");
});

test.for(["8 MOD", "30 I"])(
  "the site %s names a surface that its tooth lacks",
  async (site, { ana }) => {
    await expect(ana.addStep({ id: ana.case.id, ...CROWN, site })).toBeRefused(
      "invalid",
      "site",
    );
  },
);
