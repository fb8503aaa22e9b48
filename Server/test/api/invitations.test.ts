import { DAY_MS } from "@chairtime/contract";
import {
  addSchool,
  expect,
  newAddress,
  test,
  tokenIn,
} from "../support/harness";

const password = "correct horse battery";

async function invite(server, admin, email = newAddress()) {
  const user = await admin.inviteUser({
    email,
    fullName: "Pat Lee",
    role: "student",
    cohortYear: 2029,
  });
  const latestToken = async () =>
    tokenIn((await server.mailTo(user.email)).at(-1).link);
  return { user, latestToken, token: await latestToken() };
}

test("an invitation sets the password and works once", async ({
  server,
  admin,
}) => {
  const { user, token } = await invite(
    server,
    admin,
    "Pat.Lee@School.EXAMPLE ",
  );
  expect(user).toMatchObject({
    email: "pat.lee@school.example",
    invitationPending: true,
  });
  await expect(
    server.guest.acceptInvitation({ token, password: "short" }),
  ).toBeRefused("invalid", "password");
  expect(
    await server.guest.acceptInvitation({ token, password }),
  ).toMatchObject({
    user: { id: user.id, invitationPending: false },
    keptPassword: false,
  });
  await expect(server.guest.acceptInvitation({ token, password })).toBeRefused(
    "link_invalid",
  );
  expect(
    (await server.guest.login({ email: user.email, password })).user.id,
  ).toBe(user.id);
  await expect(admin.resendInvitation({ id: user.id })).toBeRefused(
    "no_invitation",
  );
  await expect(invite(server, admin, "PAT.LEE@school.example")).toBeRefused(
    "duplicate",
    "email",
  );
});

test("an invitation lasts 7 days and can be sent again", async ({
  server,
  admin,
  clock,
}) => {
  const { user, token, latestToken } = await invite(server, admin);
  clock.advance(7 * DAY_MS);
  await expect(server.guest.acceptInvitation({ token, password })).toBeRefused(
    "link_invalid",
  );
  await admin.resendInvitation({ id: user.id });
  expect(
    (
      await server.guest.acceptInvitation({
        token: await latestToken(),
        password,
      })
    ).user.id,
  ).toBe(user.id);
});

test("deactivating someone voids their invitation", async ({
  server,
  admin,
}) => {
  const { user, token } = await invite(server, admin);
  await admin.deactivateUser({ id: user.id });
  await expect(server.guest.acceptInvitation({ token, password })).toBeRefused(
    "link_invalid",
  );
});

test("a magic link also gets in someone who is invited", async ({
  server,
  admin,
}) => {
  const { user, latestToken } = await invite(server, admin);
  await server.guest.sendMagicLink({ email: user.email });
  expect(
    (await server.guest.verifyMagicLink({ token: await latestToken() })).user
      .id,
  ).toBe(user.id);
});

test("an account has one active school; inviting reveals nothing of it, and accepting keeps the password", async ({
  server,
  admin,
  ana,
}) => {
  await ana.setPassword({ password });
  const other = await addSchool(server);
  const { user, token } = await invite(server, other.admin, ana.email);
  expect(user).toMatchObject({
    fullName: "Pat Lee",
    invitationPending: true,
    version: 1,
  });
  const accept = () =>
    server.guest.acceptInvitation({ token, password: "some other password" });
  await expect(accept()).toBeRefused("other_school");
  await admin.deactivateUser({ id: ana.id });
  expect(await accept()).toMatchObject({ keptPassword: true });
  expect(
    (await server.guest.login({ email: ana.email, password })).membership
      .schoolId,
  ).toBe(other.id);
});
