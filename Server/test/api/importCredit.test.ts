import { csv, expect, test } from "../support/harness";

const HEADINGS = "Student,Category,Count,Source";

test("credit counts and is marked as imported, and a second file sets it rather than adding", async ({
  admin,
  ana,
}) => {
  await admin.createRequirement({ category: "Surgery", requiredCount: 10 });
  await admin.importCredit({
    file: csv(
      HEADINGS,
      "Ana Moreno,surgery,4,Externship",
      "Ana Moreno,Surgery,1.0,",
    ),
  });
  expect(
    await admin.importCredit({
      file: csv(
        HEADINGS,
        "Ana Moreno,Surgery,2,externship",
        "Ana Moreno,Surgery,1,",
      ),
    }),
  ).toMatchObject({ created: 0, updated: 1, unchanged: 1 });
  const { items, imported } = await ana.getProgress({ id: ana.id });
  expect(items.at(-1)).toMatchObject({
    approvedCount: 3,
    importedCount: 3,
    percent: 30,
  });
  expect(imported).toEqual([
    { category: "Surgery", source: "Earlier credit", count: 1 },
    { category: "Surgery", source: "Externship", count: 2 },
  ]);
});

test("unknown people and categories, unclear counts and repeats are errors", async ({
  admin,
  ana,
}) => {
  const file = csv(
    HEADINGS,
    `${ana.email},Restorative,1`,
    "Dr. Okafor,Restorative,1",
    "Ana Moreno,Restoratve,1",
    ...["1.5", "1.000", "-1", ""].map(
      (count) => `Ana Moreno,Endodontics,${count}`,
    ),
    "Ana Moreno,restorative,2",
  );
  expect(
    (await admin.importCredit({ file, preview: "true" })).errors.map(
      ({ line, column }) => `${line} ${column}`,
    ),
  ).toEqual([
    "3 Student",
    "4 Category",
    "5 Count",
    "6 Count",
    "7 Count",
    "8 Count",
    "9 Category",
  ]);
});
