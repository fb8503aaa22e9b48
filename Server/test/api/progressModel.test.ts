import fc from "fast-check";
import {
  addSchool,
  csv,
  expect,
  NOTES,
  PLAN,
  ref,
  test,
} from "../support/harness";

const CATEGORIES = PLAN.map(({ category }) => category);
const move = fc.record({
  step: fc.nat(1),
  choice: fc.nat(5),
  doneAs: fc.nat(1),
  count: fc.nat(3),
});

test("progress is always the approved entries plus imported credit", async ({
  server,
}) => {
  const made = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(move, { minLength: 35, maxLength: 35 }),
      async (moves) => {
        const school = await addSchool(server);
        const { admin, preceptor } = school;
        const students = [await school.addStudent(), await school.addStudent()];
        const of = await school.supervise(students[0].case);
        const imported = students.map(() => [0, 0]);
        /** For each step, its latest entry, who wrote it, and the category that it claims. */
        const work = [];
        let holder = 0;

        const actions = {
          async transfer() {
            holder = 1 - holder;
            await admin.transferCase({
              id: of.id,
              studentId: students[holder].id,
            });
          },
          async import({ doneAs, count }) {
            await admin.importCredit({
              file: csv(
                "Student,Category,Count",
                `${students[holder].email},${CATEGORIES[doneAs]},${count}`,
              ),
            });
            imported[holder][doneAs] = count;
          },
          async log({ step, doneAs }) {
            work[step] = {
              author: holder,
              doneAs,
              entry: await students[holder].log({
                of,
                step,
                actualStep: PLAN[doneAs],
              }),
            };
          },
          async resubmit({ doneAs }, own) {
            own.entry = await students[own.author].resubmitEntry({
              ...ref(own.entry),
              notes: NOTES,
              actualStep: PLAN[doneAs],
            });
            own.doneAs = doneAs;
          },
          async approve(_, own) {
            own.entry = await preceptor.approveEntry(ref(own.entry));
          },
          async return(_, own) {
            own.entry = await preceptor.returnEntry({
              ...ref(own.entry),
              reviewComment: "More",
            });
          },
          async revoke(_, own) {
            own.entry = await preceptor.revokeApproval({
              ...ref(own.entry),
              reason: "Wrong",
            });
          },
        };
        const POSSIBLE = {
          none: ["log", "log", "log", "log"],
          submitted: ["approve", "approve", "approve", "return"],
          returned: ["resubmit", "resubmit", "log", "log"],
          approved: ["revoke", "revoke", "revoke", "transfer"],
        };

        for (const each of moves) {
          const own = work[each.step];
          const name = [
            ...POSSIBLE[own?.entry.status ?? "none"],
            "transfer",
            "import",
          ][each.choice];
          await actions[name](each, own);
          made.add(name);
          for (const [author, { id }] of students.entries()) {
            const { items } = await admin.getProgress({ id });
            expect(
              CATEGORIES.map(
                (name) =>
                  items.find(({ category }) => category === name)
                    ?.approvedCount ?? 0,
              ),
            ).toEqual(
              imported[author].map(
                (count, doneAs) =>
                  count +
                  work.filter(
                    (own) =>
                      own.entry.status === "approved" &&
                      own.author === author &&
                      own.doneAs === doneAs,
                  ).length,
              ),
            );
          }
        }
      },
    ),
    { seed: 2027, numRuns: 4, endOnFailure: true },
  );
  expect(made.size).toBe(7);
});
