import { brotliDecompressSync, gunzipSync } from "node:zlib";
import { expect, ref, requestFor, test as base } from "../support/harness";

const test = base.extend({
  call: ({ server }, provide) =>
    provide((person, name, input, headers) =>
      server.send(
        requestFor(name, input, {
          authorization: `Bearer ${person.token}`,
          ...headers,
        }),
      ),
    ),
});

test("a read answers 304 until its reply changes, and is never to be stored", async ({
  call,
  admin,
  ana,
}) => {
  const { id } = ana.case;
  const first = await call(ana, "getCase", { id });
  const held = { "if-none-match": first.headers.etag };
  const again = await call(ana, "getCase", { id }, held);
  expect(again).toMatchObject({ statusCode: 304, body: "" });
  expect(again.headers.etag).toBe(first.headers.etag);
  for (const { headers } of [first, again])
    expect(headers["cache-control"]).toBe("no-store");

  await admin.editCase({ ...ref(ana.case), chiefComplaint: "A chipped tooth" });
  const changed = await call(ana, "getCase", { id }, held);
  expect(changed.json().chiefComplaint).toBe("A chipped tooth");
  expect(changed.headers.etag).not.toBe(first.headers.etag);
});

test("a tag matches within a list, and without its weak mark", async ({
  call,
  ana,
}) => {
  const { etag } = (await call(ana, "getMe")).headers;
  const statusWith = async (tags) =>
    (await call(ana, "getMe", {}, { "if-none-match": tags })).statusCode;
  expect(await statusWith(`"other", ${etag.slice(2)}`)).toBe(304);
  expect(await statusWith('"other"')).toBe(200);
});

test("a 304 is on the audit trail, and a tag opens nothing that is hidden", async ({
  server,
  call,
  ana,
  ben,
}) => {
  const { id } = ana.case;
  const held = {
    "if-none-match": (await call(ana, "getCase", { id })).headers.etag,
  };
  expect((await call(ana, "getCase", { id }, held)).statusCode).toBe(304);
  expect(
    await server.sql(
      "select from audit_events where record_id = $1 and actor_id = $2 and action = 'read'",
      id,
      ana.id,
    ),
  ).toHaveLength(2);

  const hidden = await call(ben, "getCase", { id }, held);
  expect(hidden.statusCode).toBe(404);
  expect(hidden.headers.etag).toBeUndefined();
  await ana.logout();
  expect((await call(ana, "getCase", { id }, held)).statusCode).toBe(401);
});

test("a write has no tag", async ({ call, admin }) => {
  const made = await call(admin, "createClinic", {
    name: "East",
    chairCount: 5,
  });
  expect(made.statusCode).toBe(201);
  expect(made.headers.etag).toBeUndefined();
});

test("a large reply is compressed for a client that accepts it, under the same tag", async ({
  call,
  school,
  admin,
}) => {
  for (const [startTime, endTime] of [
    ["08:00", "10:00"],
    ["10:00", "12:00"],
    ["13:00", "15:00"],
  ])
    await school.addSeries({
      weekdays: [1, 2, 3, 4, 5],
      lastDate: "2027-05-28",
      startTime,
      endTime,
    });
  const plain = await call(admin, "listSessions");
  expect(plain.headers["content-encoding"]).toBeUndefined();
  for (const [encoding, unpack] of [
    ["br", brotliDecompressSync],
    ["gzip", gunzipSync],
  ]) {
    const accepted = { "accept-encoding": encoding };
    const { headers, rawPayload } = await call(
      admin,
      "listSessions",
      {},
      accepted,
    );
    expect(headers).toMatchObject({
      "content-encoding": encoding,
      etag: plain.headers.etag,
    });
    expect(unpack(rawPayload).toString()).toBe(plain.body);
    expect(rawPayload.length).toBeLessThan(plain.body.length / 4);
    expect(
      await call(
        admin,
        "listSessions",
        {},
        { ...accepted, "if-none-match": headers.etag },
      ),
    ).toMatchObject({ statusCode: 304, body: "" });
  }
});
