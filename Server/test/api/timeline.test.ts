import { expect, NOTES, PLAN, ref, test } from "../support/harness";

test("the timeline tells a case's life, latest first", async ({
  admin,
  preceptor,
  ana,
  ben,
  clock,
  session,
}) => {
  const { id } = ana.case;
  const visit = await ana.book(session);
  await preceptor.approveBooking({ id: visit.id });
  clock.set("2027-03-10 09:00");
  await preceptor.passCheck({
    id: (await ana.callForCheck({ id: visit.id, kind: "start" })).id,
  });
  await ana.addProgressNote({
    id,
    performedAt: clock.now().toISOString(),
    notes: NOTES,
  });
  await ana.removeAttachment({ id: (await ana.addPhoto()).id });
  await preceptor.approveEntry(ref(await ana.log()));
  await preceptor.addStep({ id, ...PLAN[0], site: "14 MO" });
  await ana.endVisit({ id: visit.id, outcome: "seen" });
  await admin.transferCase({ id, studentId: ben.id });
  await preceptor.closeCase({ id, reason: "Moved away" });
  const { items } = await preceptor.getTimeline({ id });
  expect(items.toReversed()).toMatchObject([
    { kind: "opened", actorName: "Joan Admin", subject: "Ana Moreno" },
    { kind: "booking_requested", subject: "Clinic A, Wed, Mar 10, 9:00 AM" },
    { kind: "booking_approved", actorName: "Dr. Okafor" },
    { kind: "check_waiting", subject: "start" },
    { kind: "check_passed", actorName: "Dr. Okafor" },
    { kind: "progress_note", text: NOTES },
    { kind: "photo_added" },
    { kind: "photo_removed" },
    { kind: "entry_submitted" },
    { kind: "entry_approved", subject: "D2391 Composite" },
    { kind: "step_added", subject: "D2391 Composite · tooth 14 MO" },
    { kind: "visit_ended", subject: "seen" },
    { kind: "transferred", subject: "Ben Osei" },
    { kind: "closed", text: "Moved away" },
  ]);
  expect((await ben.getTimeline({ id })).items).toEqual(
    items.filter(({ kind }) => !kind.startsWith("booking_")),
  );
});

test("administrators also see who opened the case, once for each person and day", async ({
  admin,
  ana,
  clock,
}) => {
  const { id } = ana.case;
  await ana.getCase({ id });
  await ana.getCase({ id });
  clock.set("2027-03-02 08:00");
  await ana.getCase({ id });
  expect(
    (await admin.getTimeline({ id })).items
      .filter(({ kind }) => kind === "viewed")
      .map(({ actorName }) => actorName),
  ).toEqual(["Ana Moreno", "Ana Moreno", "Joan Admin"]);
});

test("the timeline keeps a cancelled visit's approval and a replaced complaint", async ({
  admin,
  preceptor,
  ana,
  session,
}) => {
  const { id } = await ana.book(session);
  await preceptor.approveBooking({ id });
  await ana.cancelBooking({ id });
  await admin.editCase({
    id: ana.case.id,
    version: ana.case.version,
    chiefComplaint: "Sore gums",
  });
  expect((await ana.getTimeline({ id: ana.case.id })).items).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        kind: "booking_approved",
        actorName: "Dr. Okafor",
      }),
      expect.objectContaining({
        kind: "edited",
        subject: "chief complaint",
        text: `Was: ${ana.case.chiefComplaint}`,
      }),
    ]),
  );
});
