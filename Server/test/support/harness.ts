import { test as base } from "vitest";
import { addSchool } from "./school";
import { openServer } from "./server";

export { expect } from "vitest";
export * from "./client";
export * from "./files";
export * from "./school";
export * from "./server";

/** Each file has its own server. Each test has its own school, and starts on Monday, March 1, 2027, at 8:00 in New York. */
export const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await openServer();
      await provide(server);
      await server.close();
    },
    { scope: "file" },
  ],
  clock: [
    ({ server }, provide) => {
      server.clock.set("2027-03-01 08:00");
      return provide(server.clock);
    },
    { auto: true },
  ],
  school: async ({ server }, provide) => provide(await addSchool(server)),
  admin: ({ school }, provide) => provide(school.admin),
  preceptor: ({ school }, provide) => provide(school.preceptor),
  otherPreceptor: async ({ school }, provide) =>
    provide(await school.addPerson("preceptor", "Dr. Zhou")),
  ana: async ({ school }, provide) =>
    provide(await school.addStudent("Ana Moreno")),
  ben: async ({ school }, provide) =>
    provide(await school.addStudent("Ben Osei")),
  cy: async ({ school }, provide) =>
    provide(await school.addStudent("Cy Novak")),
  session: async ({ school }, provide) => provide(await school.addSession()),
});
