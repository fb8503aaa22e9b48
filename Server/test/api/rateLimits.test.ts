import { once } from "node:events";
import { request } from "node:http";
import { LIMITS } from "@chairtime/contract";
import { vi } from "vitest";
import { readSettings } from "../../src/config/settings";
import {
  clientOn,
  expect,
  refusalOf,
  requestFor,
  test as base,
} from "../support/harness";
import { connect, listenAs } from "../support/live";

const PER_SIGN_IN = 20;
const PER_ADDRESS = 5 * PER_SIGN_IN;

const test = base.extend({
  /** Lowers the limit, and holds the counters' clock still. */
  tighten: async ({ server: { services } }, provide) => {
    const usual = services.settings.requestsPerMinute;
    await provide((limit = PER_SIGN_IN) => {
      services.settings.requestsPerMinute = limit;
      vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + 60_000 });
    });
    vi.useRealTimers();
    services.settings.requestsPerMinute = usual;
  },
});

function from(server, remoteAddress, token) {
  return clientOn((built) => server.send({ ...built, remoteAddress }), token);
}

async function countOf(code, times, call) {
  let count = 0;
  for (let turn = 0; turn < times; turn++)
    if ((await refusalOf(call(turn)))?.code === code) count++;
  return count;
}

test("a sign-in over its share waits a minute, and its neighbours do not", async ({
  server,
  ana,
  ben,
  tighten,
}) => {
  tighten();
  expect(
    await countOf("too_many_requests", PER_SIGN_IN + 3, () => ana.getMe()),
  ).toBe(3);
  expect(
    await server.send(
      requestFor("getHome", {}, { authorization: `bearer   ${ana.token}` }),
    ),
  ).toMatchObject({ statusCode: 429, headers: { "retry-after": "60" } });
  expect(await refusalOf(ben.getMe())).toBeNull();
  vi.setSystemTime(Date.now() + 60_000);
  expect(await refusalOf(ana.getMe())).toBeNull();
});

test("made-up tokens use up their address's share of the public routes, and nobody signed in there notices", async ({
  server,
  ana,
  tighten,
}) => {
  tighten();
  expect(
    await countOf("too_many_requests", PER_ADDRESS + 3, (turn) =>
      from(server, "192.0.2.1", `guess${turn}`).getMe(),
    ),
  ).toBe(3);
  const readFeed = (address) =>
    refusalOf(from(server, address).readCalendar({ token: "unknown" }));
  expect(await readFeed("192.0.2.1")).toMatchObject({ status: 429 });
  expect(await readFeed("192.0.2.2")).toMatchObject({ status: 404 });
  expect(
    await refusalOf(from(server, "192.0.2.1", ana.token).getMe()),
  ).toBeNull();
});

test("by default, 600 people at one address can ask for a link at once, and an app can catch up", async ({
  server,
  ana,
  tighten,
}) => {
  tighten(readSettings({}).requestsPerMinute);
  const campus = from(server, "192.0.2.3");
  expect(
    await countOf("too_many_requests", 600, (turn) =>
      campus.sendMagicLink({ email: `student${turn}@campus.example` }),
    ),
  ).toBe(0);
  expect(await countOf("too_many_requests", 500, () => ana.getMe())).toBe(0);
});

test("a sign-in holds a limited number of sockets", async ({
  server,
  ana,
  ben,
}) => {
  const origin = await server.listen();
  for (let count = 0; count < LIMITS.socketsPerSignIn; count++)
    await listenAs(origin, ana);
  expect(await (await connect(origin, ana.token)).closed).toBe(1013);
  await listenAs(origin, ben);
});

test("an address opens a limited number of sockets a minute", async ({
  server,
  tighten,
}) => {
  const origin = await server.listen();
  tighten();
  for (let count = 0; count < PER_ADDRESS; count++)
    expect(await (await connect(origin, "unknown")).closed).toBe(4401);
  await expect(connect(origin, "unknown")).rejects.toThrow("429");
});

test("uploads that stall hold up their own account alone, and give their turns back when their senders leave", async ({
  server,
  ana,
  ben,
}) => {
  const origin = await server.listen();
  const { url, method, headers, body } = requestFor(
    "addAttachment",
    { ownerType: "case", ownerId: ana.case.id, file: Buffer.alloc(100_000) },
    { authorization: `Bearer ${ana.token}`, expect: "100-continue" },
  );
  const stalled = [];
  // More than the process reads at once, cut off at every kind of place.
  for (let count = 0; count < 40; count++) {
    const upload = request(origin + url, { method, headers });
    upload.on("error", () => undefined);
    await once(upload, "continue");
    upload.write(body.subarray(0, [0, 30, 50_000, -40][count % 4]));
    stalled.push(upload);
  }
  expect(await ben.addPhoto()).toMatchObject({ mime: "image/jpeg" });
  for (const upload of stalled) upload.destroy();
  const photos = await Promise.all([1, 2, 3, 4, 5].map(() => ana.addPhoto()));
  expect(photos).toHaveLength(5);
});
