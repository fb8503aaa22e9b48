import { csv, expect, PLAN, ref, rowsIn, test } from "../support/harness";

test("a category is one however it is typed", async ({
  school,
  admin,
  ana,
}) => {
  await admin.createRequirement({ category: "Endo", requiredCount: 2 });
  await expect(
    admin.createRequirement({ category: "endo ", requiredCount: 3 }),
  ).toBeRefused("duplicate", "category");
  const { planSteps } = await school.addCase(ana, {
    planSteps: ["endo ", "Perio", "PERIO"].map((category) => ({
      ...PLAN[0],
      category,
    })),
  });
  expect(planSteps.map(({ category }) => category)).toEqual([
    "Endo",
    "Perio",
    "Perio",
  ]);
});

test("progress counts approved entries, caps at 100% and has no percent where nothing is required", async ({
  school,
  admin,
  preceptor,
  ana,
}) => {
  const restorative = await admin.createRequirement({
    category: "Restorative",
    requiredCount: 1,
  });
  await admin.createRequirement({ category: "Endodontics", requiredCount: 3 });
  await admin.createRequirement({ category: "Surgery", requiredCount: 0 });
  const of = await school.addCase(ana, {
    preceptorId: preceptor.id,
    planSteps: [PLAN[0], PLAN[0], PLAN[1], PLAN[1]],
  });
  for (const step of [0, 1, 2])
    await preceptor.approveEntry(ref(await ana.log({ of, step })));
  await ana.log({ of, step: 3 });
  const { items } = await ana.getProgress({ id: ana.id });
  expect(items).toEqual([
    {
      category: "Endodontics",
      approvedCount: 1,
      importedCount: 0,
      toReviewCount: 1,
      plannedCount: 1,
      requiredCount: 3,
      percent: 33,
    },
    {
      category: "Restorative",
      approvedCount: 2,
      importedCount: 0,
      toReviewCount: 0,
      plannedCount: 1,
      requiredCount: 1,
      percent: 100,
    },
    {
      category: "Surgery",
      approvedCount: 0,
      importedCount: 0,
      toReviewCount: 0,
      plannedCount: 0,
      requiredCount: 0,
      percent: null,
    },
  ]);
  await admin.editRequirement({ ...ref(restorative), requiredCount: 4 });
  expect((await ana.getHome()).progress).toEqual(
    items.with(1, { ...items[1], requiredCount: 4, percent: 50 }),
  );
});

test("a class's override wins over the general requirement until it is removed", async ({
  school,
  admin,
  ana,
}) => {
  const junior = await school.addPerson("student", "Jo Junior", 2029);
  const override = { category: "Surgery", requiredCount: 2, cohortYear: 2029 };
  const { id } = await admin.createRequirement(override);
  await admin.createRequirement({ category: "Surgery", requiredCount: 5 });
  for (const cohortYear of [2029, null])
    await expect(
      admin.createRequirement({ ...override, cohortYear }),
    ).toBeRefused("duplicate", "category");
  const requiredOf = async (student) =>
    (await admin.getProgress({ id: student.id })).items.at(-1).requiredCount;
  expect([await requiredOf(ana), await requiredOf(junior)]).toEqual([5, 2]);
  await admin.removeRequirement({ id });
  expect(await requiredOf(junior)).toBe(5);
});

test("a category lists its entries", async ({ ana }) => {
  await ana.log();
  const { id } = await ana.log({ step: 1 });
  expect(
    (await ana.listEntries({ category: "endodontics" })).items,
  ).toMatchObject([{ id }]);
});

test("the procedure log lists signed work and imported credit, and hides the case from a preceptor outside it", async ({
  school,
  admin,
  preceptor,
  otherPreceptor,
  ana,
}) => {
  await school.supervise(ana.case);
  await preceptor.approveEntry({
    ...ref(
      await ana.log({
        actualStep: { ...PLAN[0], description: "=1+1", site: "14" },
      }),
    ),
    rating: "assisted",
  });
  await ana.log({ step: 1 });
  await admin.importCredit({
    file: csv(
      "Student,Category,Count,Source",
      "Ana Moreno,Endodontics,3,Externship",
    ),
  });
  expect(rowsIn(await ana.exportProcedureLog({ id: ana.id }))).toMatchObject([
    {
      Date: "2027-03-01",
      Description: "'=1+1",
      Site: "14",
      Credit: "1",
      "Case code": ana.case.caseCode,
      "Signed by": "Dr. Okafor",
      Rating: "assisted",
    },
    {
      Description: "Imported: Externship",
      Category: "Endodontics",
      Credit: "3",
    },
  ]);
  expect(
    rowsIn(await otherPreceptor.exportProcedureLog({ id: ana.id }))[0],
  ).toMatchObject({ Site: "", "Case code": "" });
});
