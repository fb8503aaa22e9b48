import { endpoints } from "@chairtime/contract";
import { addBusySchool, placesIn, undone } from "../support/busySchool";
import {
  checkedProblem,
  expect,
  refusalOf,
  requestFor,
  test,
} from "../support/harness";

/** Wrong types, and values that a schema might pass and the database then choke on. */
function oddValuesFor(value) {
  const wrong = [undefined, null, { a: 1 }];
  if (typeof value === "number") return [...wrong, 0, -1, 1.5, 2 ** 31];
  if (Array.isArray(value)) return [...wrong, [], [...value, ...value]];
  if (/^\d{4}-.*T/.test(value))
    return [
      ...wrong,
      "2027-02-30T09:00:00Z",
      "2000-01-01T00:00:00+14:00",
      "2099-12-31T23:59:59-23:59",
      "2027-03-10T14:00:00.123456789+23:59",
    ];
  if (/^\d{4}-\d\d-\d\d$/.test(value))
    return [...wrong, "2027-02-30", "0000-01-01", "2000-01-01", "2099-12-31"];
  return [
    ...wrong,
    "",
    "a\u0000b",
    "half \ud83e of a pair",
    `'"\\%{$1}İ🦷`,
    "x".repeat(10_001),
  ];
}

test("no odd value in any field of any endpoint is a server error", async ({
  server,
}) => {
  const { inputs, people } = await addBusySchool(server);
  const faults = [];
  for (const [name, input] of Object.entries(inputs)) {
    const { access } = endpoints[name];
    const caller = access.includes("student")
      ? people.owner
      : access.includes("admin")
        ? people.admin
        : people.supervisor;
    for (const { path, value, put } of placesIn(input))
      for (const odd of path === "id" ? ["1", "%00"] : oddValuesFor(value)) {
        const refusal = await undone(server, () =>
          refusalOf(caller[name](put(odd))),
        ).catch((error) => ({ status: 500, error }));
        if (refusal?.status >= 500)
          faults.push(
            `${name} ${path} = ${JSON.stringify(odd)} ${refusal.error ?? ""}`,
          );
      }
  }
  expect(faults).toEqual([]);
});

test.for([
  ["broken JSON", { body: "{" }, 400],
  ["a body that is no object", { body: "[1]" }, 422],
  ["no body", { body: "" }, 422],
  [
    "a body over the limit",
    { body: JSON.stringify({ name: "x".repeat(300_000) }) },
    413,
  ],
  ["a broken path", { url: "/clinics/%zz" }, 400],
  ["an unknown path", { url: "/nothing" }, 404],
])(
  "%s is answered with a problem",
  async ([, change, status], { server, admin }) => {
    const request = requestFor(
      "createClinic",
      {},
      { authorization: `Bearer ${admin.token}` },
    );
    expect(
      checkedProblem(await server.send({ ...request, ...change })).status,
    ).toBe(status);
  },
);

test("every faulty field gets its own message", async ({ admin }) => {
  expect(
    (await refusalOf(admin.createClinic({ name: "  ", chairCount: 201 })))
      .errors,
  ).toEqual({
    name: "Enter a name.",
    chairCount: "Enter a whole number from 1 to 200.",
  });
});

test("fields that an endpoint does not take change nothing", async ({
  ana,
  ben,
  session,
}) => {
  expect(
    await ana.book(session, { status: "approved", studentId: ben.id }),
  ).toMatchObject({ status: "requested", studentId: ana.id });
  expect(
    await ana.editMe({ version: (await ana.getMe()).version, role: "admin" }),
  ).toMatchObject({ role: "student" });
});
