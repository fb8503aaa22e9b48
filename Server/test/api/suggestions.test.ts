import { csv, expect, PLAN, test } from "../support/harness";

test("students are ranked by what they lack after credit and planned work, then by case load", async ({
  school,
  admin,
  ana,
  ben,
  cy,
}) => {
  await admin.createRequirement({ category: "Endodontics", requiredCount: 4 });
  await admin.importCredit({
    file: csv("Student,Category,Count", "Ana Moreno,Endodontics,1"),
  });
  await school.addCase(ben, { planSteps: [PLAN[1]] });
  expect(
    (await admin.suggestStudents({ plans: [["endodontics", "Unknown"]] }))
      .items,
  ).toMatchObject([
    [
      {
        id: cy.id,
        caseLoad: 1,
        needs: [{ category: "Endodontics", lacking: 3 }],
      },
      { id: ana.id, caseLoad: 1, needs: [{ lacking: 2 }] },
      { id: ben.id, caseLoad: 2, needs: [{ lacking: 2 }] },
    ],
  ]);
});

test("a leaver's cases are spread among the other active students", async ({
  school,
  admin,
  ana,
  ben,
  cy,
}) => {
  await admin.createRequirement({ category: "Endodontics", requiredCount: 4 });
  await admin.deactivateUser({
    id: (await school.addPerson("student", "Al Gone")).id,
  });
  const { items } = await admin.suggestStudents({
    plans: Array(3).fill(["Endodontics"]),
    exceptId: ana.id,
  });
  expect(items.map(([first]) => first.id)).toEqual([ben.id, cy.id, ben.id]);
});
