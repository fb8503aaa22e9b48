import { HOUR_MS } from "@chairtime/contract";
import {
  addSchool,
  expect,
  newAddress,
  test,
  tokenIn,
} from "../support/harness";

const password = "a long password";

async function askFor(server, person, email) {
  await person.changeEmail({ email });
  return { token: tokenIn((await server.mailTo(email)).at(-1).link) };
}

test("a new address counts once it is confirmed, by a link that works once", async ({
  server,
  ana,
}) => {
  const { guest } = server;
  const email = newAddress();
  await ana.setPassword({ password });
  await ana.changeEmail({ email, currentPassword: password });
  const token = tokenIn((await server.mailTo(email))[0].link);
  expect(await server.everythingStored()).not.toContain(token);
  await expect(guest.login({ email, password })).toBeRefused("bad_credentials");
  expect(await ana.getMe()).toMatchObject({
    email: ana.email,
    pendingEmail: email,
  });
  await guest.confirmEmail({ token });
  expect(await ana.getMe()).toMatchObject({ email, pendingEmail: null });
  expect((await guest.login({ email, password })).user).toMatchObject({
    id: ana.id,
    email,
  });
  await expect(guest.login({ email: ana.email, password })).toBeRefused(
    "bad_credentials",
  );
  await expect(guest.confirmEmail({ token })).toBeRefused("link_invalid");
});

test("asking takes the password", async ({ ana, clock }) => {
  await ana.setPassword({ password });
  clock.advance(HOUR_MS);
  const email = newAddress();
  await expect(ana.changeEmail({ email })).toBeRefused(
    "password_needed",
    "currentPassword",
  );
  await expect(
    ana.changeEmail({ email, currentPassword: "a wrong one" }),
  ).toBeRefused("wrong_password", "currentPassword");
});

test.for([
  ["a day", ({ clock }) => clock.advance(24 * HOUR_MS)],
  ["a later request", ({ ana }) => ana.changeEmail({ email: newAddress() })],
  ["a new password", ({ ana }) => ana.setPassword({ password })],
])("%s voids the link", async ([, happen], { server, ana, clock }) => {
  const link = await askFor(server, ana, newAddress());
  await happen({ ana, clock });
  await expect(server.guest.confirmEmail(link)).toBeRefused("link_invalid");
});

test("only the holder of a mailbox learns that another account has its address", async ({
  server,
  ana,
  ben,
}) => {
  const link = await askFor(server, ana, ben.email);
  await expect(server.guest.confirmEmail(link)).toBeRefused(
    "duplicate",
    "email",
  );
  expect((await ana.getMe()).email).toBe(ana.email);
});

test("no link in the old mailbox opens the account afterwards", async ({
  server,
  ana,
}) => {
  const { guest } = server;
  const other = await addSchool(server);
  await other.admin.inviteUser({
    email: ana.email,
    fullName: "Ana",
    role: "student",
  });
  await guest.sendMagicLink({ email: ana.email });
  const mail = await ana.mail();
  const [magic, invitation] = ["Sign in", "Join"].map((start) =>
    tokenIn(mail.find(({ subject }) => subject.startsWith(start)).link),
  );
  await guest.confirmEmail(await askFor(server, ana, newAddress()));
  await expect(guest.verifyMagicLink({ token: magic })).toBeRefused(
    "link_invalid",
  );
  await expect(
    guest.acceptInvitation({ token: invitation, password }),
  ).toBeRefused("link_invalid");
});
