import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { LIMITS } from "@chairtime/contract";
import {
  addSchool,
  csv,
  expect,
  overHttp,
  plainPicture,
  refusalOf,
  requestFor,
  test as base,
} from "../support/harness";
import {
  cell,
  deepPngClaiming,
  filledWith,
  jpegClaiming,
  understated,
  workbookWith,
} from "../support/heavyFiles";
import { startCommand, tempFolder } from "../support/process";

const HEAP_MB = 256;
const MEMORY_MB = 2048;
const YEAR = new Date().getFullYear() + 1;

/** Linux alone can cap a running process. Past the cap an allocation fails, and the server with it. */
base.runIf(process.platform === "linux")(
  "a server under a memory cap takes the largest real input, and refuses what is over each limit",
  { timeout: 600_000 },
  async ({ server, annotate }) => {
    server.clock.set(`${YEAR}-01-01 08:00`);
    const school = await addSchool(server, { year: YEAR });
    const student = await school.addStudent();
    const capped = await startCommand(["serve"], {
      DATABASE_URL: server.databaseUrl,
      DATA_DIR: await tempFolder(),
      NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}`,
    });
    const { pid } = capped.child;
    execFileSync("prlimit", [`--pid=${pid}`, `--data=${MEMORY_MB * 2 ** 20}`]);
    const admin = capped.clientWith(school.admin.token);

    const times = [];
    async function expectAnswer(what, call, answer) {
      const started = performance.now();
      const refusal = await refusalOf(call()).catch((error) => {
        throw new Error(`${what}: ${capped.output}`, { cause: error });
      });
      times.push(`${what}: ${Math.round(performance.now() - started)} ms`);
      expect(refusal?.detail ?? "accepted", what).toMatch(answer);
    }
    const importing = (file) => () =>
      admin.importProcedures({ preview: "true", file });
    const photo = (file) => () =>
      admin.addAttachment({
        ownerType: "case",
        ownerId: student.case.id,
        file,
      });
    const term = { firstDate: `${YEAR}-01-04`, lastDate: `${YEAR}-05-28` };
    const { termId, firstDate, lastDate, ...pattern } = school.seriesFields({
      ...term,
      weekdays: [1, 2, 3, 4, 5, 6, 7],
    });
    const fullList = Array.from({ length: LIMITS.importRows }, (_, row) => [
      `D${String(row % 10_000).padStart(4, "0")}`,
      "A procedure with a description of an ordinary length",
    ]);
    const swollen = await workbookWith(
      " ".repeat(LIMITS.unpackedSheetBytes + 1),
    );
    const rowsRefused = "at most 20,000 rows";
    const cellsRefused = "at most 1,000,000 cells";

    for (const [what, call, answer] of [
      [
        "a full CSV file",
        importing(csv("Code,Description", ...fullList.map(String))),
        "accepted",
      ],
      [
        "a full workbook",
        importing(
          await workbookWith(
            fullList
              .map(
                ([code, description], row) =>
                  `<row r="${row + 2}">${cell(`A${row + 2}`, code)}${cell(`B${row + 2}`, description)}</row>`,
              )
              .join(""),
          ),
        ),
        "accepted",
      ],
      [
        "a photo of 64 megapixels, on its side",
        photo(
          await plainPicture(8000, 8000)
            .withMetadata({ orientation: 6 })
            .jpeg()
            .toBuffer(),
        ),
        "accepted",
      ],
      [
        "body size",
        () => admin.createClinic({ name: "x".repeat(LIMITS.bodyBytes) }),
        "too large",
      ],
      [
        "text length",
        () => admin.createClinic({ name: "x".repeat(250_000), chairCount: 1 }),
        "at most 80 characters",
      ],
      [
        "list length",
        () => admin.transferCases({ transfers: Array(80_000).fill({}) }),
        "transfers",
      ],
      [
        "date range",
        () => admin.getChairUse({ from: "2000-01-01", to: "2099-12-31" }),
        "at most 400 days",
      ],
      [
        "series size",
        () =>
          admin.buildTerm({
            termId,
            firstDate,
            lastDate,
            patterns: Array(500).fill(pattern),
          }),
        /10,?000/,
      ],
      ["upload size", photo(Buffer.alloc(LIMITS.uploadBytes + 1)), "10 MB"],
      ["pixels", photo(await jpegClaiming(60_000, 60_000)), "64 megapixels"],
      [
        "16-bit pixels",
        photo(await deepPngClaiming(8000, 8000)),
        "32 megapixels",
      ],
      ["unpacked size", importing(swollen), "50 MB when unpacked"],
      ["an untrue size", importing(understated(swollen)), /workbook|headed/],
      [
        "a cell in the last corner",
        importing(
          await workbookWith(
            `<row r="1048576">${cell("XFD1048576", "x")}</row>`,
          ),
        ),
        cellsRefused,
      ],
      ["only commas", importing(filledWith(",")), cellsRefused],
      ["only line breaks", importing(filledWith("\r")), cellsRefused],
      ["only quotes", importing(filledWith('"x')), cellsRefused],
      [
        "one long cell",
        importing(csv("Code,Description", `D2391,${"a ".repeat(5e6)}`)),
        "32,767 characters",
      ],
      [
        "stray quotes",
        importing(csv("Code,Description", '"x'.repeat(1_999_999))),
        "quotation mark",
      ],
      [
        "a very wide heading",
        importing(
          csv(`Code,Description${",".repeat(900_000)}`, "D1\n".repeat(30_000)),
        ),
        rowsRefused,
      ],
    ])
      await expectAnswer(what, call, answer);

    const upload = requestFor(
      "addAttachment",
      { ownerType: "case", ownerId: student.case.id, file: filledWith("x") },
      { authorization: `Bearer ${student.token}` },
    );
    const send = overHttp(capped.origin);
    const uploads = await Promise.all(
      Array.from({ length: 40 }, async () => (await send(upload)).statusCode),
    );
    expect(uploads).toEqual(Array(40).fill(422));

    const flooder = capped.clientWith(school.preceptor.token);
    const flood = async () => {
      while (!(await refusalOf(flooder.getMe())));
    };
    await Promise.all(Array.from({ length: 20 }, flood));
    await expectAnswer("request rate", () => flooder.getMe(), "Too many");
    await expectAnswer("an ordinary read", () => admin.getHome(), "accepted");

    const [peak] = readFileSync(`/proc/${pid}/status`, "utf8").match(/VmHWM.*/);
    await annotate([...times, peak].join("\n"));
  },
);
