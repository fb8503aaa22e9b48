import { endpoints } from "@chairtime/contract";
import {
  checkedProblem,
  expect,
  refusalOf,
  requestFor,
  test,
} from "../support/harness";
import { fieldsOf, schemaOf } from "../support/oddInput";

/** A pattern bounds a text if it is anchored and repeats nothing without end. */
function isBounded({ type, enum: choices, format, pattern, ...schema }) {
  if (type === "array") return "maxItems" in schema;
  if (type === "object")
    return schema.propertyNames
      ? "maxProperties" in schema && isBounded(schema.propertyNames)
      : !schema.additionalProperties;
  if (type !== "string") return type !== undefined;
  return (
    "maxLength" in schema ||
    Boolean(choices) ||
    ["uuid", "date"].includes(format) ||
    (/^\^.*\$$/.test(pattern) && !/[*+]|,\}/.test(pattern))
  );
}

test("every text, list and map that any endpoint takes has a bound", () => {
  const unbounded = Object.keys(endpoints).flatMap((name) =>
    [...fieldsOf(schemaOf(name))]
      .filter(({ schema }) => !isBounded(schema))
      .map(({ path }) => `${name} ${path.join(".")}`),
  );
  expect(unbounded).toEqual([]);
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
