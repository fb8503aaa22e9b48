import { addSchool, expect, ref, refusalOf, test } from "../support/harness";

// Each pair meets on two connections, which the embedded database cannot offer.
const ROUNDS = 8;
const together = (...calls) => Promise.all(calls.map(refusalOf));
const codesOf = (refusals) => refusals.filter(Boolean).map(({ code }) => code);

test("one student asking for two overlapping sessions gets one", async ({
  school,
  session,
}) => {
  const elsewhere = await school.addSession({
    clinicId: (await school.addClinic()).id,
  });
  for (let round = 0; round < 4; round++) {
    const student = await school.addStudent();
    expect(
      codesOf(await together(student.book(session), student.book(elsewhere))),
    ).toEqual(["overlap"]);
  }
});

test("students in overlapping sessions of one clinic all get chairs, and different ones", async ({
  school,
  admin,
}) => {
  const sessions = [];
  const students = [];
  for (let index = 0; index < 10; index++) {
    sessions.push(await school.addSession({ capacity: 2 }));
    students.push(await school.addStudent(), await school.addStudent());
  }
  expect(
    codesOf(
      await together(
        ...students.map((student, index) => student.book(sessions[index % 10])),
      ),
    ),
  ).toEqual([]);
  expect(
    new Set(
      (await admin.listBookings()).items.map(({ chairNumber }) => chairNumber),
    ).size,
  ).toBe(20);
});

test("a request never outlives its session's cancellation or its case's closing", async ({
  school,
  admin,
}) => {
  for (let round = 0; round < ROUNDS; round++) {
    const [student, session] = [
      await school.addStudent(),
      await school.addSession({ capacity: 1 }),
    ];
    await together(
      student.book(session),
      round % 2
        ? admin.cancelSession({ id: session.id })
        : admin.closeCase({ id: student.case.id }),
    );
    expect((await admin.getSession({ id: session.id })).bookedCount).toBe(0);
  }
});

test("joining a waitlist as its slot is freed never leaves the student waiting", async ({
  school,
  ana,
  ben,
}) => {
  for (let round = 0; round < ROUNDS; round++) {
    const session = await school.addSession({
      day: `2027-04-1${round}`,
      capacity: 1,
    });
    const { id } = await ana.book(session);
    await together(ben.wait(session), ana.cancelBooking({ id }));
    expect(
      (await ben.getSession({ id: session.id })).waitlistPosition,
    ).toBeNull();
  }
});

test("of two verdicts on one entry, one counts", async ({
  school,
  preceptor,
}) => {
  for (let round = 0; round < ROUNDS; round++) {
    const student = await school.addStudent();
    await school.supervise(student.case);
    const entry = ref(await student.log());
    expect(
      codesOf(
        await together(
          preceptor.approveEntry(entry),
          preceptor.returnEntry({ ...entry, reviewComment: "No" }),
        ),
      ),
    ).toEqual(["already_decided"]);
  }
});

test("two administrators cannot deactivate each other", async ({ server }) => {
  const { admin, addPerson } = await addSchool(server);
  const second = await addPerson("admin");
  expect(
    codesOf(
      await together(
        admin.deactivateUser({ id: second.id }),
        second.deactivateUser({ id: admin.id }),
      ),
    ),
  ).toHaveLength(1);
});

test("two selections that overlap approve each request once, and tell the other who did", async ({
  admin,
  preceptor,
  ana,
  ben,
  cy,
  session,
}) => {
  const ids = [];
  for (const student of [ana, ben, cy])
    ids.push((await student.book(session)).id);
  const replies = await Promise.all([
    admin.approveBookings({ ids }),
    preceptor.approveBookings({ ids: ids.toReversed() }),
  ]);
  const results = replies.flatMap(({ items }) => items);
  expect(
    results
      .filter(({ refusal }) => !refusal)
      .map(({ id }) => id)
      .sort(),
  ).toEqual(ids.toSorted());
  expect(
    results.filter(({ refusal }) => /Joan Admin|Dr. Okafor/.test(refusal)),
  ).toHaveLength(3);
});
