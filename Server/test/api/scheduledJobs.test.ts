import { expect, newAddress, test } from "../support/harness";

test("a request that nobody decides is cancelled when its session ends", async ({
  server,
  preceptor,
  ana,
  ben,
  clock,
  session,
}) => {
  const { id } = await ana.book(session);
  const approved = await preceptor.approveBooking({
    id: (await ben.book(session)).id,
  });
  clock.set("2027-03-10 11:59");
  await server.runJob("tend-bookings");
  expect(await ana.getBooking({ id })).toMatchObject({ status: "requested" });
  clock.set("2027-03-10 12:00");
  await server.runJob("tend-bookings");
  expect(await ana.getBooking({ id })).toMatchObject({
    status: "cancelled",
    cancelCause: "expired",
  });
  expect((await ana.notices())[0]).toContain(
    "Nobody decided your request in time",
  );
  expect(await ben.getBooking({ id: approved.id })).toEqual(approved);
});

test("preceptors get one reminder before a session with undecided requests", async ({
  server,
  preceptor,
  ana,
  clock,
  session,
}) => {
  await ana.book(session);
  const remindersAt = async (wallTime) => {
    clock.set(wallTime);
    await server.runJob("tend-bookings");
    return (await preceptor.notices()).filter((text) =>
      text.includes("still wait"),
    ).length;
  };
  expect([
    await remindersAt("2027-03-08 09:00"),
    await remindersAt("2027-03-09 10:00"),
    await remindersAt("2027-03-10 08:00"),
  ]).toEqual([0, 1, 1]);
});

test("expired sign-ins and keys are forgotten, and live ones kept", async ({
  server,
  admin,
  clock,
}) => {
  await admin.readAllNotices({}, { "idempotency-key": "one" });
  const kept = async () =>
    (
      await server.sql(
        "select from sign_ins where user_id = $1 union all select from idempotency_keys where user_id = $1",
        admin.id,
      )
    ).length;
  await server.runJob("forget-expired");
  await server.runJob("tidy-embedded");
  expect(await kept()).toBe(2);
  clock.set("2027-04-05 08:00");
  await server.runJob("forget-expired");
  expect(await kept()).toBe(0);
});

test("expired links, invitations and counts of tries are forgotten", async ({
  server,
  admin,
  clock,
}) => {
  const email = newAddress();
  await admin.inviteUser({ email, fullName: "Pat Lee", role: "student" });
  await server.guest.sendMagicLink({ email });
  await server.mailTo(email);
  async function keptAt(wallTime) {
    clock.set(wallTime);
    await server.runJob("forget-expired");
    const tables = await server.sql(
      "select 'link' as kept from magic_links union select 'invitation' from invitations union select 'tries' from attempt_counts order by 1",
    );
    return tables.map(({ kept }) => kept);
  }
  expect(await keptAt("2027-03-01 08:10")).toEqual([
    "invitation",
    "link",
    "tries",
  ]);
  expect(await keptAt("2027-03-02 09:00")).toEqual(["invitation"]);
  expect(await keptAt("2027-03-08 09:00")).toEqual([]);
});
