import { DAY_MS, MINUTE_MS, NOT_LINKED } from "@chairtime/contract";
import { addSchool, expect, refusalOf, test as base } from "../support/harness";

const password = "correct horse battery";
const test = base.extend({
  credentials: async ({ ana }, provide) => {
    await ana.setPassword({ password });
    await provide({ email: ana.email, password });
  },
});

test("a password signs in with the membership, whatever the address's case and spaces", async ({
  server,
  school,
  ana,
  credentials,
}) => {
  const { token, membership } = await server.guest.login({
    password,
    email: ` ${credentials.email.toUpperCase()} `,
  });
  expect(membership).toEqual({ schoolId: school.id, role: "student" });
  expect(await server.clientWith(token).getMe()).toMatchObject({ id: ana.id });
});

test("a wrong password, an unknown address and an account without a password answer alike", async ({
  server,
  ben,
  credentials,
}) => {
  const refusals = await Promise.all(
    [credentials.email, "nobody@school.example", ben.email].map((email) =>
      refusalOf(server.guest.login({ email, password: "wrong" })),
    ),
  );
  expect(refusals).toEqual(
    Array(3).fill({
      status: 401,
      code: "bad_credentials",
      detail: "The e-mail address or password is not right.",
    }),
  );
});

test("guessing slows that account alone, parallel guesses too, and only for a while", async ({
  server,
  ben,
  clock,
  credentials,
}) => {
  await ben.setPassword({ password });
  const guesses = await Promise.all(
    Array.from({ length: 14 }, () =>
      refusalOf(server.guest.login({ ...credentials, password: "guess" })),
    ),
  );
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  await expect(server.guest.login(credentials)).toBeRefused("slow_down");
  expect(
    await refusalOf(server.guest.login({ email: ben.email, password })),
  ).toBeNull();
  clock.advance(MINUTE_MS);
  expect(await refusalOf(server.guest.login(credentials))).toBeNull();
});

test("sign-ins from one network address are not limited", async ({
  server,
  credentials,
}) => {
  for (let count = 0; count < 30; count++)
    expect(await refusalOf(server.guest.login(credentials))).toBeNull();
});

test("a token ends at sign-out, or after 30 days", async ({
  server,
  ana,
  clock,
  credentials,
}) => {
  const second = server.clientWith(
    (await server.guest.login(credentials)).token,
  );
  await second.logout();
  await expect(second.getMe()).toBeRefused("signed_out");
  await ana.getMe();
  clock.advance(30 * DAY_MS);
  await expect(ana.getMe()).toBeRefused("signed_out");
});

test("changing a password needs the current one, and ends the other sign-ins", async ({
  server,
  ana,
  credentials,
}) => {
  const second = server.clientWith(
    (await server.guest.login(credentials)).token,
  );
  const change = { password: "another long one" };
  await expect(second.setPassword(change)).toBeRefused(
    "password_needed",
    "currentPassword",
  );
  await expect(
    second.setPassword({ ...change, currentPassword: "wrong" }),
  ).toBeRefused("wrong_password", "currentPassword");
  await second.setPassword({ ...change, currentPassword: password });
  await expect(ana.getMe()).toBeRefused("signed_out");
  await expect(server.guest.login(credentials)).toBeRefused("bad_credentials");
  expect(
    await refusalOf(server.guest.login({ ...credentials, ...change })),
  ).toBeNull();
});

test("a deactivated user is signed out, and then signs in to no school", async ({
  server,
  admin,
  ana,
  credentials,
}) => {
  await admin.deactivateUser({ id: ana.id });
  await expect(ana.getHome()).toBeRefused("signed_out");
  const { token, membership } = await server.guest.login(credentials);
  expect(membership).toBeNull();
  expect(await refusalOf(server.clientWith(token).getHome())).toMatchObject({
    status: 403,
    detail: NOT_LINKED,
  });
});

test("the sample school's accounts stop working once the server is reachable from elsewhere", async ({
  server,
  credentials,
  onTestFinished,
}) => {
  const { admin } = await addSchool(server, { isSample: true });
  await admin.setPassword({ password });
  server.services.settings.allowsSample = false;
  onTestFinished(() => void (server.services.settings.allowsSample = true));
  await expect(admin.getMe()).toBeRefused("signed_out");
  await expect(
    server.guest.login({ email: admin.email, password }),
  ).toBeRefused("bad_credentials");
  expect(await refusalOf(server.guest.login(credentials))).toBeNull();
});
