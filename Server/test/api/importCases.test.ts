import { IMPORT_COLUMNS } from "@chairtime/contract";
import { csv, expect, test, workbook } from "../support/harness";

const HEADINGS =
  "Case code,Student,Preceptor,Discipline,Chief complaint,Code,Description,Phase,Tooth,Surfaces";
const imported = async (admin) => (await admin.listCases({ q: "I-" })).items;

test("rows become cases with their steps, once however often the file is sent", async ({
  admin,
  preceptor,
  ana,
}) => {
  const file = await workbook([
    HEADINGS.split(","),
    [
      "I-1",
      "Moreno, Ana",
      "okafor",
      "Endo",
      "Ache",
      "d3330",
      "Root canal",
      "Disease Control",
      14,
    ],
    [null, null, null, null, null, "D2391", "Composite", null, "k", "om"],
    ["I-2", ana.email.toUpperCase(), null, "Perio", "Bleeding"],
    ["i-1", null, null, null, null, "D4341", "Scaling", null, "UR"],
  ]);
  const before = await ana.notices();
  const reports = await Promise.all(
    [1, 2].map(() => admin.importCases({ file })),
  );
  expect(
    reports.map(({ created, unchanged }) => [created, unchanged]).sort(),
  ).toEqual([
    [0, 2],
    [2, 0],
  ]);
  const cases = await imported(admin);
  expect(cases).toMatchObject([
    { studentId: ana.id, preceptorId: preceptor.id },
    { studentId: ana.id, preceptorId: null, stepCount: 0 },
  ]);
  expect((await ana.getCase({ id: cases[0].id })).planSteps).toMatchObject([
    {
      procedureCode: "D3330",
      category: "Endodontics",
      phase: "disease_control",
      site: "14",
    },
    { site: "K MO" },
    { site: "UR" },
  ]);
  expect(await ana.notices()).toEqual([
    expect.stringContaining("2 cases"),
    ...before,
  ]);
});

test("one bad row leaves its whole case out, and no other", async ({
  school,
  admin,
  ana,
}) => {
  await school.addPerson("student", "Ana Moreno");
  const file = csv(
    HEADINGS,
    `I-1,${ana.email},,Endo,Ache,D3330,Root canal,,14,`,
    ",,,,,D2391,Composite,Soon,33,",
    "I-2,Ana Moreno,Nobody,Endo,Ache",
    `I-3,${ana.email},,Endo,Ache`,
    "I-3,,,Perio,,D4341",
    `I-4,${ana.email},,Endo,Ache,D2391,Composite,,14.0,O`,
  );
  expect(
    (await admin.importCases({ file, preview: "true" })).errors.map(
      ({ line, column }) => `${line} ${column}`,
    ),
  ).toEqual([
    "3 Phase",
    "3 Tooth",
    "4 Student",
    "4 Preceptor",
    "6 Discipline",
    "6 Description",
  ]);
  await admin.importCases({ file, skipErrors: "true" });
  expect(await imported(admin)).toMatchObject([
    { caseCode: "I-4", openSteps: [{ site: "14 O" }] },
  ]);
});

test("the template's example is a sound row", async ({ admin, ana }) => {
  const columns = Object.values({
    ...IMPORT_COLUMNS.cases,
    student: { ...IMPORT_COLUMNS.cases.student, example: ana.email },
  });
  const file = csv(
    columns.map(({ heading }) => heading),
    columns.map(({ example }) => example),
  );
  expect(await admin.importCases({ file, preview: "true" })).toMatchObject({
    created: 1,
    errors: [],
    ignoredColumns: [],
  });
});
