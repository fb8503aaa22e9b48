import { expect, idsOf, PLAN, ref, rowsIn, test } from "../support/harness";

test("cases are filtered by what needs attention", async ({
  server,
  school,
  admin,
  preceptor,
  ana,
  clock,
}) => {
  const add = (caseCode) =>
    school.addCase(ana, {
      caseCode,
      preceptorId: preceptor.id,
      planSteps: [PLAN[0]],
    });
  await admin.closeCase({ id: ana.case.id });
  await add("forgotten");
  const [logged, proposed, finished, booked] = [
    await add("logged"),
    await add("proposed"),
    await add("finished"),
    await add("booked"),
  ];
  const needing = async (attention) =>
    (await admin.listCases({ attention })).items.map(
      ({ caseCode }) => caseCode,
    );
  clock.set("2027-03-20 08:00");
  await ana.log({ of: logged });
  await ana.addStep({ id: proposed.id, ...PLAN[1] });
  await preceptor.approveEntry(ref(await ana.log({ of: finished })));
  await ana.book(await school.addSession({ day: "2027-03-24" }), {
    caseId: booked.id,
  });
  expect(await needing("to_review")).toEqual(["logged", "proposed"]);
  expect(await needing("to_confirm")).toEqual(["finished"]);
  expect(await needing("no_visit")).toEqual([
    "forgotten",
    "logged",
    "proposed",
  ]);
  expect(await needing("idle")).toEqual([]);
  await server.sql("update sign_ins set expires_at = '2028-01-01'");
  clock.set("2027-05-01 08:00");
  expect(await needing("idle")).toEqual(["forgotten", "proposed"]);
});

test("cases are filtered by discipline in any letter case, and by preceptor", async ({
  school,
  admin,
  preceptor,
  ana,
  ben,
}) => {
  const first = await school.addCase(ana, {
    caseCode: "E-1",
    discipline: "Endo",
    preceptorId: preceptor.id,
  });
  const second = await school.addCase(ana, {
    caseCode: "E-2",
    discipline: "endo",
  });
  expect(idsOf(await admin.listCases({ discipline: "ENDO" }))).toEqual(
    idsOf([first, second]),
  );
  expect(idsOf(await admin.listCases({ preceptorId: preceptor.id }))).toEqual([
    first.id,
  ]);
  expect((await admin.listDisciplines()).items).toHaveLength(2);
  expect((await ben.listDisciplines()).items).toEqual(["Restorative"]);
});

test("the export has the caller's filtered cases, in school time, with formulas as text", async ({
  school,
  ana,
  ben,
  session,
}) => {
  const fields = { caseCode: "=1+1", discipline: "@Endo, Zoë" };
  await ana.book(session, { caseId: (await school.addCase(ana, fields)).id });
  await school.addCase(ben, { ...fields, caseCode: "=2" });
  expect(rowsIn(await ana.exportCases({ q: "=" }))).toEqual([
    {
      "Case code": "'=1+1",
      State: "open",
      Discipline: "'@Endo, Zoë",
      Student: "Ana Moreno",
      Preceptor: "",
      "Steps done": "0",
      Steps: "2",
      "Entries to review": "0",
      "Next visit": "2027-03-10 09:00",
      Opened: "2027-03-01",
    },
  ]);
});
