import { addSchool, expect, test } from "../support/harness";

// Each statement here goes round the controllers.

function forceBooking(
  server,
  session,
  student,
  { chair = 1, caseId = student.case.id } = {},
) {
  return server.sql(
    `insert into bookings (school_id, session_id, clinic_id, starts_at, ends_at, student_id, case_id, chair_number, status)
     select school_id, id, clinic_id, starts_at, ends_at, $2, $3, $4, 'requested' from sessions where id = $1`,
    session.id,
    student.id,
    caseId,
    chair,
  );
}

const brokenBy = (statement) =>
  statement.then(
    () => null,
    (error) => error.constraint,
  );

test("a session cannot be overbooked, by a new booking, a revived one, or a change to the session", async ({
  server,
  school,
  ana,
  ben,
  cy,
}) => {
  const session = await school.addSession({ capacity: 2 });
  const { id } = await cy.cancelBooking({
    id: (await cy.book(session, { chairNumber: 9 })).id,
  });
  await ana.book(session);
  await ben.book(session);
  expect(await brokenBy(forceBooking(server, session, cy, { chair: 3 }))).toBe(
    "bookings_capacity",
  );
  expect(
    await brokenBy(
      server.sql("update bookings set status = 'approved' where id = $1", id),
    ),
  ).toBe("bookings_capacity");
  for (const change of ["capacity = 1", "status = 'cancelled'"])
    expect(
      await brokenBy(
        server.sql(`update sessions set ${change} where id = $1`, session.id),
      ),
    ).toBe("bookings_capacity");
});

test("no student, case or chair is in two bookings at once, across sessions too", async ({
  server,
  school,
  ana,
  ben,
  session,
}) => {
  await ana.book(session);
  const later = await school.addSession({ from: "11:00", to: "14:00" });
  expect(
    await brokenBy(
      forceBooking(server, later, ana, { chair: 2, caseId: ben.case.id }),
    ),
  ).toBe("bookings_student_overlap");
  expect(
    await brokenBy(
      forceBooking(server, later, ben, { chair: 2, caseId: ana.case.id }),
    ),
  ).toBe("bookings_case_overlap");
  expect(await brokenBy(forceBooking(server, later, ben))).toBe(
    "bookings_chair_overlap",
  );
  expect(await brokenBy(forceBooking(server, later, ben, { chair: 21 }))).toBe(
    "bookings_chair_exists",
  );
});

test("back-to-back bookings fit until one session is stretched over the other", async ({
  server,
  school,
  ana,
  session,
}) => {
  await ana.book(session);
  await forceBooking(
    server,
    await school.addSession({ from: "12:00", to: "15:00" }),
    ana,
  );
  expect(
    await brokenBy(
      server.sql(
        "update sessions set ends_at = ends_at + interval '1 minute' where id = $1",
        session.id,
      ),
    ),
  ).toBe("bookings_student_overlap");
});

test("no reference crosses schools", async ({ server, ana, session }) => {
  const stranger = await (await addSchool(server)).addStudent();
  expect(
    await brokenBy(
      forceBooking(server, session, stranger, { caseId: ana.case.id }),
    ),
  ).toBe("bookings_student_fk");
  const loose = await server.sql(`
    with owned as (select attrelid as id, attnum from pg_attribute where attname = 'school_id')
    select conname::text from pg_constraint join owned here on here.id = conrelid join owned there on there.id = confrelid
    where contype = 'f' and here.attnum <> all(conkey) order by 1`);
  // A step is tied to its case, which is tied to the school.
  expect(loose).toEqual([
    { conname: "entries_step_fk" },
    { conname: "progress_notes_step_fk" },
  ]);
});

test("a step earns credit once, and nobody is their own reviewer", async ({
  server,
  ana,
}) => {
  const [first, second] = [await ana.log(), await ana.log({ step: 1 })];
  expect(
    await brokenBy(
      server.sql(
        "update procedure_entries set plan_step_id = $1 where id = $2",
        first.planStepId,
        second.id,
      ),
    ),
  ).toBe("entries_one_per_step");
  expect(
    await brokenBy(
      server.sql(
        "update procedure_entries set reviewer_id = student_id where id = $1",
        first.id,
      ),
    ),
  ).toBe("entries_not_own_reviewer");
});
