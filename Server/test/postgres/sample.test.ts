import { test } from "vitest";
import { addSampleAt, expectWorkForEveryone } from "../support/sample";
import { openServer } from "../support/server";

// Making the school is several times quicker here than on the embedded database, where the commands' tests make it for today.
test.for([
  ["a Monday just after midnight", "2027-03-01 00:05"],
  ["a Tuesday during the morning session", "2027-06-15 10:00"],
  ["a Wednesday at lunch", "2027-09-08 12:15"],
  ["a Thursday during the afternoon session", "2027-11-04 15:40"],
  ["a Friday night at the year's end", "2027-12-31 23:50"],
  ["a Saturday evening", "2027-01-09 18:00"],
  ["the Sunday morning of a clock change", "2027-03-14 07:00"],
])(
  "on %s the sample school has sessions today and work for each role",
  async ([, wallTime], { onTestFinished }) => {
    const server = await openServer();
    onTestFinished(server.close);
    await expectWorkForEveryone(await addSampleAt(server, wallTime));
  },
);
