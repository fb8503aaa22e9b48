import { csv, expect, refusalOf, test, workbook } from "../support/harness";
import { cell, workbookWith } from "../support/heavyFiles";

const HEADINGS = ["Procedure code", "Description", "Category"];
const ROWS = [
  ["D2391", "Résine – one surface", "Restorative"],
  ["D3330", "Root canal", "Endo"],
];
const lines = (separator, rows = [HEADINGS, ...ROWS]) =>
  rows.map((row) => row.join(separator));
const text = lines(",").join("\n");
const stored = async (admin) =>
  (await admin.listProcedures()).items.map(
    ({ procedureCode, description, category }) => [
      procedureCode,
      description,
      category,
    ],
  );
const many = (count) =>
  Buffer.from(`Code,Description\n${"D2391,Composite\n".repeat(count)}`);

test.for([
  ["a byte order mark", () => Buffer.from(`\uFEFF${text}`)],
  ["semicolons", () => csv("sep=;", ...lines(";"))],
  [
    "UTF-16 with tabs",
    () => Buffer.from(`\uFEFF${lines("\t").join("\r\n")}`, "utf16le"),
  ],
  ["Windows-1252", () => Buffer.from(text.replace("–", "\x96"), "latin1")],
  ["carriage returns alone", () => Buffer.from(lines(",").join("\r"))],
  ["title rows", () => csv("Procedure list, spring", "", ...lines(","))],
  ["blank rows", () => csv(...lines(",").flatMap((line) => [line, "", ",,"]))],
  [
    "repeated headings",
    () => csv(...lines(",", [HEADINGS, ROWS[0], HEADINGS, ROWS[1]])),
  ],
  [
    "other headings in another order",
    () =>
      csv(
        " COMPETENCY ,procedure_name,CDT Code (2027)",
        ...lines(
          ",",
          ROWS.map((row) => row.toReversed()),
        ),
      ),
  ],
  ["a workbook", () => workbook([HEADINGS, ...ROWS])],
  [
    "a workbook with a cover sheet and a title",
    () => workbook([["Read me"]], [["Our list"], [], HEADINGS, ...ROWS]),
  ],
])("a file with %s gives the same records", async ([, make], { admin }) => {
  await admin.importProcedures({ file: await make() });
  expect(await stored(admin)).toEqual(ROWS);
});

test.for([
  ["no needed heading", () => csv("Code,Fee", "D2391,90"), '"Description"'],
  [
    "one column twice",
    () => csv("Code,CDT,Description", "a,b,c"),
    "same column",
  ],
  ["no rows", () => csv(HEADINGS), "no rows"],
  [
    "an open quotation mark",
    () => csv(HEADINGS, 'D2391,"Composite', ROWS[1]),
    "Line 2",
  ],
  [
    "an unquoted separator",
    () => csv(HEADINGS, "D2391,Resin, white,Restorative"),
    "Line 2",
  ],
  [
    "half a workbook",
    async () => (await workbook([HEADINGS, ...ROWS])).subarray(0, 900),
    "cannot be read",
  ],
  ["the bytes of a PDF", () => Buffer.from("%PDF-1.7\n"), "PDF"],
  ["20,001 rows", () => many(20_001), "20,000 rows"],
  ["more than 10 MB", () => Buffer.alloc(10_485_761, "a"), "10 MB"],
])(
  "a file with %s is refused with the cause",
  async ([, make, cause], { admin }) => {
    expect(
      (await refusalOf(admin.importProcedures({ file: await make() }))).errors
        .file,
    ).toContain(cause);
  },
);

test("20,000 rows are taken", async ({ admin }) => {
  expect(await admin.importProcedures({ file: many(20_000) })).toMatchObject({
    created: 1,
    errorCount: 0,
  });
});

test("a preview shows what was understood, and stores nothing", async ({
  server,
  admin,
}) => {
  const file = csv("Code,Description,Fee", "d2391,Composite,90");
  const before = await server.everythingStored();
  expect(await admin.importProcedures({ file, preview: "true" })).toMatchObject(
    {
      created: 1,
      sample: ["D2391 Composite · Restorative"],
      ignoredColumns: ["Fee"],
    },
  );
  expect(await server.everythingStored()).toBe(before);
});

test.for([
  ["CSV", (rows) => csv(...rows)],
  ["a workbook", workbook],
])(
  "errors in %s name their line and column, and stop everything unless those rows are left out",
  async ([, save], { admin }) => {
    const file = await save([
      [],
      ["CDT", "Description", "Category"],
      ROWS[0],
      [],
      ["2391", "Composite"],
      ["D3330"],
      ["D2391", "Other"],
    ]);
    expect(
      (await admin.importProcedures({ file, preview: "true" })).errors,
    ).toMatchObject([
      { line: 5, column: "CDT" },
      { line: 6, column: "Description" },
      { line: 7, column: "CDT", message: expect.stringContaining("Line 3") },
    ]);
    await expect(admin.importProcedures({ file })).toBeRefused(
      "rows_invalid",
      "line 6, Description",
    );
    expect(await stored(admin)).toEqual([]);
    expect(
      await admin.importProcedures({ file, skipErrors: "true" }),
    ).toMatchObject({ created: 1, errorCount: 3 });
    expect(await stored(admin)).toEqual([ROWS[0]]);
  },
);

test("a second run adds nothing, and a corrected file updates", async ({
  admin,
}) => {
  const file = csv(...lines(","));
  await admin.importProcedures({ file });
  expect(await admin.importProcedures({ file })).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: 2,
  });
  expect(
    await admin.importProcedures({
      file: csv("Code,Description", "D3330,Molar"),
    }),
  ).toMatchObject({ updated: 1 });
  expect(await stored(admin)).toEqual([ROWS[0], ["D3330", "Molar", "Endo"]]);
});

test("a formula's error is refused by line, not read as a text or as an empty cell", async ({
  admin,
}) => {
  for (const file of [
    csv("Code,Description", "D2391,#N/A"),
    await workbookWith(
      `<row r="2">${cell("A2", "D2391")}<c r="B2" t="e"><f>VLOOKUP(A2,Z:Z,1)</f><v>#N/A</v></c></row>`,
    ),
  ])
    await expect(admin.importProcedures({ file })).rejects.toMatchObject({
      detail:
        "Line 2, Description: A formula gave #N/A. Correct it, or empty the cell.",
    });
});
