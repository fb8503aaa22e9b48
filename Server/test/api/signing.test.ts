import { expect, NOTES, PLAN, ref, test as base } from "../support/harness";

const test = base.extend({
  ana: async ({ school, ana }, provide) => {
    await school.supervise(ana.case);
    await provide(ana);
  },
});
const ACTUAL = { ...PLAN[1], site: "14" };
const creditOf = async (student) =>
  (await student.getProgress({ id: student.id })).items
    .filter(({ approvedCount }) => approvedCount > 0)
    .map(({ category }) => category);

test("a signature carries a rating, and a competency attempt must be marked", async ({
  preceptor,
  ana,
}) => {
  const entry = await ana.log({ competencyAttempt: true });
  await expect(preceptor.approveEntry(ref(entry))).toBeRefused(
    "competency_unmarked",
    "competencyPassed",
  );
  const signed = await preceptor.approveEntry({
    ...ref(entry),
    rating: "prompted",
    competencyPassed: false,
  });
  expect(signed).toMatchObject({
    rating: "prompted",
    competencyPassed: false,
    reviewerName: "Dr. Okafor",
  });
  expect(
    await preceptor.revokeApproval({ ...ref(signed), reason: "Wrong entry" }),
  ).toMatchObject({ rating: null, competencyPassed: null });
});

test("an ordinary entry cannot pass a competency", async ({
  preceptor,
  ana,
}) => {
  expect(
    await preceptor.approveEntry({
      ...ref(await ana.log()),
      competencyPassed: true,
    }),
  ).toMatchObject({ competencyPassed: null });
});

test("a changed step stays on the entry through a return, and enters the plan with the signature", async ({
  preceptor,
  ana,
}) => {
  const firstStep = async () =>
    (await ana.getCase({ id: ana.case.id })).planSteps[0];
  const returned = await preceptor.returnEntry({
    ...ref(await ana.log({ actualStep: ACTUAL })),
    reviewComment: "More",
  });
  const again = await ana.resubmitEntry({ ...ref(returned), notes: NOTES });
  expect(again.changedStep).toEqual(ACTUAL);
  expect(await firstStep()).toMatchObject({ ...PLAN[0], site: null });
  expect(await preceptor.approveEntry(ref(again))).toMatchObject({
    ...ACTUAL,
    changedStep: null,
  });
  expect(await firstStep()).toMatchObject({ ...ACTUAL, done: true });
  expect(await creditOf(ana)).toEqual(["Endodontics"]);
});

test("each round keeps what it claimed", async ({ preceptor, ana }) => {
  const returned = await preceptor.returnEntry({
    ...ref(await ana.log({ actualStep: ACTUAL })),
    reviewComment: "As planned?",
  });
  expect(
    await ana.resubmitEntry({
      ...ref(returned),
      notes: "Yes",
      actualStep: null,
    }),
  ).toMatchObject({
    changedStep: null,
    history: [
      { claim: ACTUAL, text: NOTES },
      { claim: null },
      { claim: PLAN[0], text: "Yes" },
    ],
  });
});

test("an added step is decided with its entry, by one signature", async ({
  preceptor,
  ana,
}) => {
  const { id } = ana.case;
  const entry = await ana.log({ planStepId: undefined, actualStep: ACTUAL });
  expect(entry.addsStep).toBe(true);
  expect(await preceptor.getQueue()).toMatchObject({
    entries: { count: 1 },
    proposals: { count: 0 },
  });
  await expect(
    preceptor.acceptStep(ref((await ana.getCase({ id })).planSteps[2])),
  ).toBeRefused("review_pending");
  await preceptor.approveEntry(ref(entry));
  expect(await ana.getCase({ id })).toMatchObject({
    stepCount: 3,
    doneCount: 1,
    proposedCount: 0,
  });
  expect(await creditOf(ana)).toEqual(["Endodontics"]);
});

test("a preceptor's saved comments are their own, kept once each, and at most fifty", async ({
  preceptor,
  otherPreceptor,
}) => {
  const first = await preceptor.saveComment({ text: "Check the margin" });
  for (let count = 1; count < 50; count++)
    await preceptor.saveComment({ text: `Comment ${count}` });
  expect(await preceptor.saveComment({ text: "Check the margin " })).toEqual(
    first,
  );
  await expect(preceptor.saveComment({ text: "More" })).toBeRefused(
    "too_many",
    "text",
  );
  await preceptor.removeSavedComment({ id: first.id });
  expect((await preceptor.listSavedComments()).items).toHaveLength(49);
  expect((await otherPreceptor.listSavedComments()).items).toEqual([]);
});

test("revoking a signature takes back the change that it made to the plan", async ({
  preceptor,
  ana,
}) => {
  const signed = await preceptor.approveEntry(
    ref(await ana.log({ actualStep: ACTUAL })),
  );
  expect(
    await preceptor.revokeApproval({ ...ref(signed), reason: "Wrong tooth" }),
  ).toMatchObject({ ...PLAN[0], site: null, changedStep: ACTUAL });
  expect((await ana.getCase({ id: ana.case.id })).planSteps[0]).toMatchObject({
    ...PLAN[0],
    site: null,
    done: false,
  });
});

test("a photo removed from a signed entry leaves an addendum", async ({
  preceptor,
  ana,
}) => {
  const { id } = await ana.log();
  const photo = await ana.addPhoto({ entryId: id });
  await preceptor.approveEntry(ref(await preceptor.getEntry({ id })));
  await preceptor.removeAttachment({ id: photo.id });
  expect((await ana.getEntry({ id })).history.at(-1)).toMatchObject({
    kind: "addendum",
    actorName: "Dr. Okafor",
    text: "A photo was removed.",
  });
});
