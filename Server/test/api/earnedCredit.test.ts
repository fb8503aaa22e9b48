import { expect, ref, test } from "../support/harness";

test("the kept credit equals a recount, however an approved entry changes", async ({
  server,
  school,
  preceptor,
  ana,
  ben,
}) => {
  const creditIn = (rows) =>
    server.sql(
      `select student_id, category_id, sum(count)::int as count from (${rows}) counted
      where school_id = $1 group by 1, 2 having sum(count) <> 0 order by 1, 2`,
      school.id,
    );
  async function expectCounts(...counts) {
    const kept = await creditIn("select * from earned_credits");
    expect(kept).toEqual(
      await creditIn(
        "select *, 1 as count from procedure_entries where status = 'approved'",
      ),
    );
    expect(kept.map(({ count }) => count).sort()).toEqual(counts);
  }

  await school.supervise(ana.case);
  const logged = [await ana.log(), await ana.log({ step: 1 })];
  await expectCounts();
  const [first, second] = await Promise.all(
    logged.map((entry) => preceptor.approveEntry(ref(entry))),
  );
  await expectCounts(1, 1);

  await server.sql(
    "update plan_steps set category_id = (select category_id from plan_steps where id = $1) where id = $2",
    first.planStepId,
    second.planStepId,
  );
  await expectCounts(2);
  await server.sql(
    "update procedure_entries set student_id = $1 where id = $2",
    ben.id,
    second.id,
  );
  await expectCounts(1, 1);
  await preceptor.revokeApproval({ ...ref(first), reason: "Wrong tooth" });
  await expectCounts(1);
  await server.sql("delete from entry_events where entry_id = $1", second.id);
  await server.sql("delete from procedure_entries where id = $1", second.id);
  await expectCounts();
});
