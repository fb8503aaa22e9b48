import ICAL from "ical.js";
import { at, expect, ref, test, tokenIn } from "../support/harness";

async function subscribe(server, person) {
  const token = tokenIn((await person.createCalendarFeed()).url);
  const text = () => server.guest.readCalendar({ token });
  const events = async () =>
    new ICAL.Component(ICAL.parse(await text()))
      .getAllSubcomponents("vevent")
      .map((component) => {
        const { uid, sequence, summary, location, startDate } = new ICAL.Event(
          component,
        );
        return {
          uid,
          sequence,
          summary,
          location,
          start: startDate.toJSDate().toISOString(),
          status: component.getFirstPropertyValue("status"),
        };
      });
  return { text, events };
}

test.for(["student", "preceptor"])(
  "a %s's event keeps its UID and raises its SEQUENCE as the session is moved, then cancelled",
  async (role, { server, admin, preceptor, ana, session }) => {
    await admin.requestBooking({ sessionId: session.id, caseId: ana.case.id });
    const feed = await subscribe(server, role === "student" ? ana : preceptor);
    const [first] = await feed.events();
    expect(first).toMatchObject({
      status: "CONFIRMED",
      start: at("2027-03-10 09:00"),
    });
    await admin.editSession({ ...ref(session), start: at("2027-03-10 10:00") });
    const [moved] = await feed.events();
    expect(moved).toMatchObject({
      uid: first.uid,
      start: at("2027-03-10 10:00"),
    });
    expect(moved.sequence).toBeGreaterThan(first.sequence);
    await admin.cancelSession({ id: session.id });
    const [cancelled] = await feed.events();
    expect(cancelled).toMatchObject({ uid: first.uid, status: "CANCELLED" });
    expect(cancelled.sequence).toBeGreaterThan(moved.sequence);
  },
);

test("booking again after a cancel revives the one event, which has no case details", async ({
  server,
  school,
  admin,
  ana,
  ben,
  session,
}) => {
  const location = "Floor 2, east; ask at the désk";
  await admin.editClinic({ ...ref(school.clinic), location });
  await ben.book(await school.addSession({ day: "2027-03-11" }));
  const feed = await subscribe(server, ana);
  await ana.cancelBooking({ id: (await ana.book(session)).id });
  expect(await feed.events()).toMatchObject([{ status: "CANCELLED" }]);
  await ana.book(session, { chairNumber: 3, note: "Latex allergy" });
  expect(await feed.events()).toMatchObject([
    { status: "TENTATIVE", summary: "Clinic A, chair 3 (requested)", location },
  ]);
  expect(await feed.text()).not.toMatch(
    new RegExp(`Latex|molar|${ana.case.caseCode}`),
  );
});

test("an address stops working when replaced or revoked, or when its user is deactivated", async ({
  server,
  admin,
  ana,
}) => {
  const [replaced, revoked] = [
    await subscribe(server, ana),
    await subscribe(server, ana),
  ];
  await expect(replaced.text()).toBeRefused("not_found");
  expect((await ana.getCalendarFeed()).createdAt).not.toBeNull();
  await ana.revokeCalendarFeed();
  await expect(revoked.text()).toBeRefused("not_found");
  const last = await subscribe(server, ana);
  await admin.deactivateUser({ id: ana.id });
  await expect(last.text()).toBeRefused("not_found");
});
