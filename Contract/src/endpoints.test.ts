import { expect, test } from "vitest";
import { endpointGroups, endpoints } from "./endpoints";

test("no two endpoints share a name or a route", () => {
  const declared = Object.values(endpointGroups).flatMap(Object.values);
  expect(Object.keys(endpoints)).toHaveLength(declared.length);
  expect(new Set(declared.map(({ route }) => route)).size).toBe(
    declared.length,
  );
});

test("every PATCH carries the version that it started from", () => {
  const id = "00000000-0000-4000-8000-000000000000";
  // A plan step and a rotation are replaced whole, so they need more.
  const needed = {
    "PATCH /plan-steps/:id": { procedureCode: "D2391" },
    "PATCH /rotations/:id": {
      name: "Surgery",
      clinicId: id,
      studentIds: [id],
      weekdays: [1],
      firstDate: "2027-03-01",
      lastDate: "2027-03-05",
    },
  };
  for (const { route, body } of Object.values(endpoints).filter((each) =>
    each.route.startsWith("PATCH"),
  ))
    expect(
      body.safeParse(needed[route] ?? {}).error.issues.map(({ path }) => path),
      route,
    ).toEqual([["version"]]);
});
