import { expect, PLAN, ref, test } from "../support/harness";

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
      requiredCount: 3,
      percent: 33,
    },
    {
      category: "Restorative",
      approvedCount: 2,
      requiredCount: 1,
      percent: 100,
    },
    { category: "Surgery", approvedCount: 0, requiredCount: 0, percent: null },
  ]);
  await admin.editRequirement({ ...ref(restorative), requiredCount: 4 });
  expect((await ana.getHome()).progress).toEqual(
    items.with(1, { ...items[1], requiredCount: 4, percent: 50 }),
  );
});
