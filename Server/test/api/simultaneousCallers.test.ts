import { expect, requestFor, test } from "../support/harness";

test("requests that arrive together each answer for their own token", async ({
  server,
  admin,
  ana,
  ben,
}) => {
  const ask = (token) =>
    server.send(
      requestFor("getMe", undefined, { authorization: `Bearer ${token}` }),
    );
  expect((await ask(ben.token)).statusCode).toBe(200);
  await ben.logout();

  const replies = await Promise.all(
    [ana.token, ben.token, admin.token, "made-up", ana.token].map(ask),
  );
  expect(replies.map((reply) => [reply.statusCode, reply.json().id])).toEqual([
    [200, ana.id],
    [401, undefined],
    [200, admin.id],
    [401, undefined],
    [200, ana.id],
  ]);
});
