import { expect, test } from "vitest";
import { categoryOfCode } from "./procedureCode";

test.for([
  ["D0120", "Diagnostic"],
  ["D5899", "Removable prosthodontics"],
  ["D5900", "Maxillofacial prosthetics"],
  ["D6199", "Implants"],
  ["D6200", "Fixed prosthodontics"],
  ["D9999", "Adjunctive"],
])("%s suggests %s", ([code, category]) => {
  expect(categoryOfCode(code)).toBe(category);
});
