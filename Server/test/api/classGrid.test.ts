import { csv, expect, idsOf, ref, rowsIn, test } from "../support/harness";

test("the grid puts the furthest behind first, and a surplus makes up for no other category", async ({
  school,
  admin,
  preceptor,
  ana,
  ben,
}) => {
  for (const category of ["Endodontics", "Restorative"])
    await admin.createRequirement({ category, requiredCount: 2 });
  const junior = await school.addPerson("student", "Jo Junior", 2029);
  await admin.deactivateUser({ id: (await school.addPerson("student")).id });
  await admin.importCredit({
    file: csv(
      "Student,Category,Count",
      "Ana Moreno,Endodontics,2",
      "Ben Osei,Endodontics,9",
    ),
  });
  await school.supervise(ana.case);
  await preceptor.approveEntry({
    ...ref(await ana.log({ competencyAttempt: true })),
    competencyPassed: true,
  });
  expect(await preceptor.getClassGrid()).toMatchObject({
    categories: ["Endodontics", "Restorative"],
    cohortYears: [2028, 2029],
    items: [
      { id: junior.id, percent: 0 },
      { id: ben.id, percent: 50, approved: [9, 0], competenciesPassed: 0 },
      {
        id: ana.id,
        percent: 75,
        approved: [2, 1],
        required: [2, 2],
        competenciesPassed: 1,
      },
    ],
  });
  expect(idsOf(await admin.getClassGrid({ cohortYear: 2029 }))).toEqual([
    junior.id,
  ]);
});

test("in the export, names and headings that look like formulas stay text", async ({
  school,
  admin,
}) => {
  await admin.createRequirement({ category: "=Endo", requiredCount: 2 });
  await school.addPerson("student", "+Jo", 2029);
  expect(rowsIn(await admin.exportClassGrid())).toEqual([
    {
      Student: "'+Jo",
      Class: "2029",
      "Percent met": "0",
      "Competencies passed": "0",
      "'=Endo": "0",
      "'=Endo required": "2",
    },
  ]);
});
