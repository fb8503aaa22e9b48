import {
  expect,
  FORM,
  idsOf,
  ref,
  REFLECTION,
  test as base,
} from "../support/harness";

const test = base.extend({
  draft: async ({ ana }, provide) =>
    provide(await ana.createPortfolioEntry(REFLECTION)),
  attach: ({ ana, draft }, provide) =>
    provide((person = ana) =>
      person.addPhoto({ ownerType: "portfolio", ownerId: draft.id }),
    ),
});

test("a draft and its photos are their author's alone, and submitting shows them to preceptors", async ({
  admin,
  preceptor,
  ana,
  ben,
  draft,
  attach,
}) => {
  const { id } = await attach();
  await expect(attach(ben)).toBeRefused("not_found");
  expect(idsOf(await preceptor.listPortfolio())).toEqual([]);
  await expect(preceptor.getPortfolioEntry({ id: draft.id })).toBeRefused(
    "not_found",
  );
  for (const other of [preceptor, admin, ben])
    await expect(other.getPicture({ id })).toBeRefused("not_found");
  await ana.submitPortfolioEntry({ id: draft.id });
  expect((await preceptor.listPortfolio()).items).toMatchObject([
    {
      id: draft.id,
      attachments: [
        { id, ownerType: "portfolio", ownerId: draft.id, removable: false },
      ],
    },
  ]);
  expect((await preceptor.getPicture({ id })).mime).toBe("image/jpeg");
  for (const other of [admin, ben])
    await expect(other.getThumbnail({ id })).toBeRefused("not_found");
});

test("submitting takes a text and a competency", async ({ ana }) => {
  const draft = await ana.createPortfolioEntry({ title: "Later" });
  await expect(ana.submitPortfolioEntry(draft)).toBeRefused(
    "incomplete",
    "body",
  );
  await ana.editPortfolioEntry({ ...ref(draft), body: "Some text" });
  await expect(ana.submitPortfolioEntry(draft)).toBeRefused(
    "incomplete",
    "competency",
  );
  await expect(
    ana.editPortfolioEntry({ ...ref(draft), body: "Other text" }),
  ).toBeRefused("stale_version");
});

test("a submitted entry and its photos cannot change", async ({
  preceptor,
  ana,
  draft,
  attach,
}) => {
  const { id } = await attach();
  const entry = await ana.submitPortfolioEntry(draft);
  await expect(
    ana.editPortfolioEntry({ ...ref(entry), title: "New" }),
  ).toBeRefused("read_only");
  await expect(ana.deletePortfolioEntry(entry)).toBeRefused("read_only");
  await expect(attach()).toBeRefused("read_only");
  for (const person of [ana, preceptor])
    await expect(person.removeAttachment({ id })).toBeRefused("read_only");
});

test("an entry waits in the queue until one preceptor reviews it", async ({
  preceptor,
  otherPreceptor,
  ana,
  draft,
}) => {
  const review = { id: draft.id, feedback: "Honest and useful" };
  await expect(preceptor.reviewPortfolioEntry(review)).toBeRefused("not_found");
  await ana.submitPortfolioEntry(draft);
  expect(idsOf((await otherPreceptor.getQueue()).portfolios)).toEqual([
    draft.id,
  ]);
  await preceptor.reviewPortfolioEntry(review);
  expect(await ana.getPortfolioEntry({ id: draft.id })).toMatchObject({
    ...review,
    status: "reviewed",
    reviewerName: "Dr. Okafor",
  });
  expect((await ana.notices())[0]).toBe(
    "Dr. Okafor reviewed your portfolio entry",
  );
  expect((await otherPreceptor.getHome()).portfolios.count).toBe(0);
  await expect(otherPreceptor.reviewPortfolioEntry(review)).toBeRefused(
    "already_decided",
  );
});

test("nobody reviews their own entry after a change of role", async ({
  admin,
  ana,
  draft,
}) => {
  await ana.submitPortfolioEntry(draft);
  await admin.closeCase({ id: ana.case.id });
  await admin.editUser({ ...ref(await ana.getMe()), role: "preceptor" });
  expect((await ana.getQueue()).portfolios.count).toBe(0);
  await expect(
    ana.reviewPortfolioEntry({ id: draft.id, feedback: "Superb" }),
  ).toBeRefused("own_work");
});

test("links go only to one's own records, and grant no access", async ({
  admin,
  preceptor,
  otherPreceptor,
  ana,
  ben,
  draft,
}) => {
  const formId = (await admin.createForm(FORM)).id;
  const begin = ({ id }) =>
    preceptor.createEvaluation({
      formId,
      studentId: id,
      scores: { technique: 3, asepsis: 1 },
    });
  const own = await begin(ana);
  const bens = await preceptor.submitEvaluation(await begin(ben));
  for (const link of [
    { linkedCaseId: ben.case.id },
    { linkedEvaluationId: bens.id },
    { linkedEvaluationId: own.id },
  ]) {
    await expect(
      ana.createPortfolioEntry({ ...REFLECTION, ...link }),
    ).toBeRefused("not_found");
    await expect(
      ana.editPortfolioEntry({ ...ref(draft), ...link }),
    ).toBeRefused("not_found");
  }
  await preceptor.submitEvaluation(own);
  expect(
    await ana.editPortfolioEntry({
      ...ref(draft),
      linkedCaseId: ana.case.id,
      linkedEvaluationId: own.id,
    }),
  ).toMatchObject({
    linkedCaseCode: ana.case.caseCode,
    linkedEvaluationTitle: FORM.title,
  });
  await ana.submitPortfolioEntry(draft);
  expect(
    await otherPreceptor.getPortfolioEntry({ id: draft.id }),
  ).toMatchObject({ linkedCaseCode: null, linkedEvaluationTitle: null });
  await expect(otherPreceptor.getCase({ id: ana.case.id })).toBeRefused(
    "not_found",
  );
});

test("a draft can still be saved after its case has gone to someone else", async ({
  admin,
  ana,
  ben,
}) => {
  const linkedCaseId = ana.case.id;
  const draft = await ana.createPortfolioEntry({ ...REFLECTION, linkedCaseId });
  await admin.transferCase({ id: linkedCaseId, studentId: ben.id });
  expect(
    await ana.editPortfolioEntry({ ...ref(draft), linkedCaseId, title: "New" }),
  ).toMatchObject({ title: "New", linkedCaseId, linkedCaseCode: null });
});

test("removing a photo or its draft deletes the files", async ({
  server,
  ana,
  draft,
  attach,
}) => {
  const [first, second] = [await attach(), await attach()];
  await ana.removeAttachment({ id: first.id });
  expect(await server.filesOf(first)).toEqual([]);
  expect(await server.filesOf(second)).toHaveLength(2);
  await ana.deletePortfolioEntry({ id: draft.id });
  expect(await server.filesOf(second)).toEqual([]);
  expect(idsOf(await ana.listPortfolio())).toEqual([]);
});
