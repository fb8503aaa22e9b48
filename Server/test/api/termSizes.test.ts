import { expect, ref, test } from "../support/harness";

test("a term counts its scheduled sessions, however they change", async ({
  server,
  school,
  admin,
  session,
}) => {
  const later = await admin.createTerm({
    name: "Later",
    startDate: "2030-01-07",
    endDate: "2030-05-31",
  });
  const counts = () =>
    Promise.all(
      [session.termId, later.id].map(
        async (id) => (await admin.getTerm({ id })).sessionCount,
      ),
    );
  expect(await counts()).toEqual([1, 0]);

  const second = await school.addSession({ day: "2027-03-11" });
  const third = await school.addSession({ day: "2027-03-12" });
  await admin.editSession({ ...ref(second), capacity: 1 });
  expect(await counts()).toEqual([3, 0]);

  const closure = await admin.createClosure({
    name: "Snow",
    firstDate: "2027-03-11",
    lastDate: "2027-03-12",
  });
  expect(await counts()).toEqual([1, 0]);
  await admin.removeClosure({ id: closure.id });
  await admin.cancelSession({ id: session.id });
  expect(await counts()).toEqual([2, 0]);

  await server.sql(
    "update sessions set term_id = $1 where id = $2",
    later.id,
    third.id,
  );
  expect(await counts()).toEqual([1, 1]);
  await server.sql(
    "delete from session_preceptors where session_id = $1",
    third.id,
  );
  await server.sql("delete from sessions where id = $1", third.id);
  expect(await counts()).toEqual([1, 0]);
});
