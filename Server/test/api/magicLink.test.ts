import { MINUTE_MS } from "@chairtime/contract";
import {
  expect,
  newAddress,
  refusalOf,
  test,
  tokenIn,
} from "../support/harness";

async function askForLink({ guest }, person) {
  await guest.sendMagicLink({ email: person.email });
  const { link, code } = (await person.mail()).at(-1);
  return {
    link,
    byLink: () => guest.verifyMagicLink({ token: tokenIn(link) }),
    code,
    byCode: (typed = code) =>
      guest.verifyMagicLink({ email: person.email, code: typed }),
  };
}

test("an unknown address gets the same empty answer, and no mail", async ({
  server,
}) => {
  await server.guest.sendMagicLink({ email: "nobody@school.example" });
  expect(await server.mailTo("nobody@school.example")).toEqual([]);
});

test("a link survives a mail scanner's GET, then works once", async ({
  server,
  ana,
}) => {
  const { link, byLink, byCode } = await askForLink(server, ana);
  expect(link).toMatch(/\/app\/link#token=/);
  for (const url of [
    new URL(link).pathname,
    `/auth/magic-link/verify?token=${tokenIn(link)}`,
  ])
    await server.send({ url });
  expect((await byLink()).user.id).toBe(ana.id);
  await expect(byLink()).toBeRefused("link_invalid");
  await expect(byCode()).toBeRefused("link_invalid");
});

test("a link lasts 15 minutes, and a new one replaces it", async ({
  server,
  ana,
  clock,
}) => {
  const [replaced, latest] = [
    await askForLink(server, ana),
    await askForLink(server, ana),
  ];
  await expect(replaced.byLink()).toBeRefused("link_invalid");
  clock.advance(15 * MINUTE_MS);
  await expect(latest.byLink()).toBeRefused("link_invalid");
  await expect(latest.byCode()).toBeRefused("link_invalid");
});

test("the code is bound to its address, and may be typed with a space", async ({
  server,
  ana,
  ben,
}) => {
  const { code, byCode } = await askForLink(server, ana);
  await expect(
    server.guest.verifyMagicLink({ email: ben.email, code }),
  ).toBeRefused("link_invalid");
  expect((await byCode(`${code.slice(0, 3)} ${code.slice(3)}`)).user.id).toBe(
    ana.id,
  );
});

test.for([
  [4, true],
  [5, false],
])(
  "after %i wrong tries, that the code works is %s",
  async ([tries, works], { server, ana }) => {
    const { code, byCode } = await askForLink(server, ana);
    for (let count = 0; count < tries; count++)
      await expect(byCode(code === "000000" ? "000001" : "000000")).toBeRefused(
        "link_invalid",
      );
    expect((await refusalOf(byCode())) === null).toBe(works);
  },
);

test("a flood of requests does not flood the mailbox", async ({
  server,
  ana,
}) => {
  for (let count = 0; count < 15; count++)
    await server.guest.sendMagicLink({ email: ana.email });
  expect(await ana.mail()).toHaveLength(10);
});

test("just after a link, and only then, a new password needs no old one", async ({
  server,
  ana,
  clock,
}) => {
  const password = "a new long password";
  const signIn = async () =>
    server.clientWith((await (await askForLink(server, ana)).byLink()).token);
  await (await signIn()).setPassword({ password });
  expect(
    (await server.guest.login({ email: ana.email, password })).user.id,
  ).toBe(ana.id);
  const slow = await signIn();
  clock.advance(15 * MINUTE_MS);
  await expect(slow.setPassword({ password })).toBeRefused("password_needed");
});

test("no usable token or password rests in the database, queued jobs included", async ({
  server,
  admin,
  ana,
}) => {
  const [email, password] = [newAddress(), "a new long password"];
  await ana.setPassword({ password });
  await admin.inviteUser({ email, fullName: "Pat Lee", role: "student" });
  const { link } = await askForLink(server, ana);
  const [invitation] = await server.mailTo(email);
  const feed = await ana.createCalendarFeed({}, { "idempotency-key": "feed" });
  const stored = await server.everythingStored();
  expect(stored).toContain("$argon2id$");
  for (const secret of [
    password,
    ana.token,
    ...[link, invitation.link, feed.url].map(tokenIn),
  ])
    expect(stored).not.toContain(secret);
});
