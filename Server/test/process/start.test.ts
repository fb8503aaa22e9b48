import { expect, test } from "vitest";
import { startCommand, tempFolder } from "../support/process";
import { expectWorkForEveryone, signInToSample } from "../support/sample";

const signInsIn = (output) =>
  [...output.matchAll(/^ +(\w+) +\S+@\S+ +(\S+)$/gm)].map(
    ([, role, password]) => ({ role, password }),
  );

test("start fills an empty folder with the sample school and prints three sign-ins, and prints them again next time", async () => {
  const settings = { DATA_DIR: await tempFolder() };
  const first = await startCommand(["start"], settings);
  expect(first.output).toContain("a new one was made");
  const signIns = signInsIn(first.output);
  expect(signIns.map(({ role }) => role)).toEqual([
    "student",
    "preceptor",
    "admin",
  ]);
  await first.stop();

  const second = await startCommand(["start"], settings);
  expect(second.output).not.toContain("a new one was made");
  expect(signInsIn(second.output)).toEqual(signIns);
  const people = await signInToSample(second, signIns[0].password);
  await expectWorkForEveryone(people);
  expect((await people.admin.listCases()).items).toHaveLength(150);
});
