import { expect, ref, refusalOf, test } from "../support/harness";

function planOf(school, ...patterns) {
  const { termId, firstDate, lastDate } = school.seriesFields();
  return {
    termId,
    firstDate,
    lastDate,
    patterns: patterns.map(school.seriesFields),
  };
}

test("the preview says what is made, skipped and worth a look, and saving makes just that", async ({
  school,
  admin,
}) => {
  await admin.createClosure({
    name: "Research Day",
    clinicId: school.clinic.id,
    firstDate: "2027-03-17",
    lastDate: "2027-03-17",
  });
  const plan = planOf(
    school,
    {},
    { clinicId: (await school.addClinic()).id },
    { startTime: "13:00", endTime: "16:00", capacity: 9 },
  );
  const preview = await admin.previewTermPlan(plan);
  expect(preview).toMatchObject({
    sessionCount: 7,
    skipped: { count: 2 },
    clashes: { count: 0 },
  });
  expect(new Set(preview.warnings.items.map(({ detail }) => detail))).toEqual(
    new Set([
      "Dr. Okafor is also in Clinic A then.",
      "9 chairs per preceptor; the school's limit is 8.",
    ]),
  );
  expect((await admin.listSessions()).items).toEqual([]);
  expect(await admin.buildTerm(plan)).toEqual({ sessionCount: 7 });
  expect((await admin.listSessions()).items).toHaveLength(7);
});

test("one clash saves nothing, and the refusal says where it is", async ({
  school,
  admin,
}) => {
  await school.addSession({ day: "2027-03-24", capacity: 18 });
  expect((await refusalOf(admin.buildTerm(planOf(school, {})))).detail).toMatch(
    /^Clinic A, Wed, Mar 24, 9:00 AM: /,
  );
  expect((await admin.listSessions()).items).toHaveLength(1);
});

test("a plan's patterns clash with each other too", async ({
  school,
  admin,
}) => {
  await expect(
    admin.buildTerm(planOf(school, { capacity: 12 }, { capacity: 12 })),
  ).toBeRefused("chairs_in_use");
});

test("a term's pattern drops one-off changes and builds the next term", async ({
  school,
  admin,
  preceptor,
}) => {
  const [first] = await school.addSeries({
    weekdays: [1, 3],
    cohortYears: [2028],
  });
  await admin.editSession({ ...ref(first), capacity: 9 });
  await school.addSession({ day: "2027-03-12" });
  const { items } = await admin.getTermPattern({ id: school.term.id });
  expect(items).toMatchObject([
    {
      weekdays: [1, 3],
      startTime: "09:00",
      endTime: "12:00",
      capacity: 4,
      cohortYears: [2028],
      preceptorIds: [preceptor.id],
    },
  ]);
  const fall = await admin.createTerm({
    name: "Fall 2027",
    startDate: "2027-09-06",
    endDate: "2027-09-17",
  });
  expect(
    await admin.buildTerm({
      termId: fall.id,
      firstDate: fall.startDate,
      lastDate: fall.endDate,
      patterns: items,
    }),
  ).toEqual({ sessionCount: 4 });
});

test("a term's pattern leaves out preceptors who have left", async ({
  school,
  admin,
  preceptor,
  otherPreceptor,
}) => {
  await school.addSeries({ preceptorIds: [preceptor.id, otherPreceptor.id] });
  await admin.deactivateUser({ id: preceptor.id });
  expect(
    (await admin.getTermPattern({ id: school.term.id })).items,
  ).toMatchObject([{ preceptorIds: [otherPreceptor.id] }]);
});
