import { endpoints } from "@chairtime/contract";
import { addBusySchool } from "../support/busySchool";
import { expect, idsOf, test } from "../support/harness";

const cursorOf = (position) =>
  Buffer.from(JSON.stringify(position)).toString("base64url");

test("every list, read one item at a time, gives the same items as one page", async ({
  server,
}) => {
  const { people, inputs } = await addBusySchool(server);
  await people.admin.importProcedures(inputs.importProcedures);
  const readers = {
    listNotices: people.owner,
    listPortfolio: people.owner,
    listSavedComments: people.supervisor,
  };
  for (const [name, { query }] of Object.entries(endpoints)) {
    if (!query?.shape.cursor) continue;
    const list = (readers[name] ?? people.admin)[name];
    const whole = await list();
    const walked = [];
    for (let cursor; cursor !== null;) {
      const page = await list({ limit: 1, cursor });
      walked.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(walked.length, name).toBeGreaterThan(0);
    expect({ items: walked, nextCursor: null }, name).toEqual(whole);
  }
});

test("a record added before the cursor does not repeat an item", async ({
  school,
  admin,
}) => {
  const last = await school.addClinic({ name: "Zahnärzte" });
  const { nextCursor } = await admin.listClinics({ limit: 1 });
  await school.addClinic({ name: "Annex" });
  expect(idsOf(await admin.listClinics({ cursor: nextCursor }))).toEqual([
    last.id,
  ]);
});

test("a limit over 200 and a cursor from elsewhere are refused", async ({
  admin,
}) => {
  await expect(admin.listSessions({ limit: 201 })).toBeRefused(
    "invalid",
    "limit",
  );
  for (const cursor of [
    "nonsense",
    cursorOf(["clinic a", admin.id]),
    cursorOf(["2027-03-10T09:00:00+23:59", admin.id]),
  ])
    await expect(admin.listSessions({ cursor })).toBeRefused(
      "invalid",
      "cursor",
    );
});
