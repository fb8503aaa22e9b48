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
  // A plan step is replaced whole, so it also needs its code.
  const needed = { "PATCH /plan-steps/:id": { procedureCode: "D2391" } };
  for (const { route, body } of Object.values(endpoints).filter((each) =>
    each.route.startsWith("PATCH"),
  ))
    expect(
      body.safeParse(needed[route] ?? {}).error.issues.map(({ path }) => path),
      route,
    ).toEqual([["version"]]);
});
