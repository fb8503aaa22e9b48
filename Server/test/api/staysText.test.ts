import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { endpoints } from "@chairtime/contract";
import ICAL from "ical.js";
import { simpleParser } from "mailparser";
import Papa from "papaparse";
import { createMailer, mailFolder } from "../../src/utils/email/mailer";
import { addBusySchool } from "../support/busySchool";
import { expect, ref, test as base, tokenIn } from "../support/harness";
import { fieldsOf, schemaOf, valueAt, withValue } from "../support/oddInput";

/** A formula, separators, quotes, markup, an entity, a template, a backslash and a new header line. */
const TRICKY = `=A1,;"'<b>&lt;{{x}}\\n\r\nBcc:x `;
const ON_ONE_LINE = TRICKY.replace("\r\n", " ");

/** The input with TRICKY before each text that its endpoint still accepts that way. */
function withTrickyText(name, input) {
  const { body, route } = endpoints[name];
  if (!body || route.includes("/auth/")) return input;
  return [...fieldsOf(schemaOf(name))].reduce((soFar, { path }) => {
    const usual = valueAt(soFar, path);
    const tricky = withValue(soFar, path, TRICKY + usual);
    return typeof usual === "string" && body.safeParse(tricky).success
      ? tricky
      : soFar;
  }, input);
}

const test = base.extend({
  /** A busy school where every name and note is tricky. */
  world: [
    async ({ server }, provide) => {
      server.clock.set("2027-03-01 08:00");
      const world = await addBusySchool({
        ...server,
        clientWith: (token) =>
          Object.fromEntries(
            Object.entries(server.clientWith(token)).map(([name, call]) => [
              name,
              (input) => call(withTrickyText(name, input)),
            ]),
          ),
      });
      const { school, people, inputs } = world;
      for (const person of Object.values(people))
        await person.editMe({ ...ref(await person.getMe()), fullName: "Pat" });
      await school.setRules({ name: "School" });
      await people.admin.editClinic({
        ...ref(school.clinic),
        location: "East",
      });
      await people.admin.cancelSession({ id: inputs.getSession.id });
      await provide(world);
    },
    { scope: "file" },
  ],
});

test("a name comes back on one line, and a note as it was typed", async ({
  world: { people, inputs },
}) => {
  expect(await people.owner.getEntry(inputs.getEntry)).toMatchObject({
    studentName: `${ON_ONE_LINE}Pat`,
    notes: expect.stringContaining(TRICKY),
  });
});

test.for(
  Object.keys(endpoints).filter((name) => endpoints[name].reply === "text/csv"),
)(
  "in %s each text keeps its own cell, and none is a formula",
  async (name, { world: { people, inputs } }) => {
    const { data, errors } = Papa.parse(
      await people.admin[name]({ ...inputs[name], discipline: undefined }),
      { delimiter: ",", skipEmptyLines: true },
    );
    expect(errors).toEqual([]);
    expect(new Set(data.map((row) => row.length)).size).toBe(1);
    const tricky = data.flat().filter((cell) => /A1|Bcc/.test(cell));
    expect(tricky).not.toEqual([]);
    for (const cell of tricky)
      expect(cell.replace("\r\n", " ")).toContain(ON_ONE_LINE);
    expect(data.flat().filter((cell) => /^[=+@\t\r-]/.test(cell))).toEqual([]);
  },
);

test("in a calendar feed, names and places add no property or event", async ({
  server,
  world: { people },
}) => {
  const { url } = await people.admin.createCalendarFeed();
  const text = await server.guest.readCalendar({ token: tokenIn(url) });
  const calendar = new ICAL.Component(ICAL.parse(text));
  const events = calendar.getAllSubcomponents("vevent");
  expect(text).not.toMatch(/^Bcc/im);
  expect(events).toHaveLength((await people.admin.listSessions()).items.length);
  for (const event of events) {
    const { summary, location } = new ICAL.Event(event);
    expect(summary).toBe(`${ON_ONE_LINE}Clinic A`);
    expect(location.replace(/\r?\n/, " ")).toBe(`${ON_ONE_LINE}East`);
  }
});

test("in mail, names add no header, recipient or markup", async ({
  server,
  world: { people },
}) => {
  const { settings } = server.services;
  const email = "o'neil@school.example";
  await people.admin.inviteUser({ email, fullName: "Pat", role: "student" });
  const letters = [
    ...(await server.mailTo(email)),
    ...(await people.owner.mail()),
  ];
  expect(letters[0].subject).toContain(ON_ONE_LINE);
  expect(letters.at(-1).lead).toContain(ON_ONE_LINE);
  for (const letter of letters) await createMailer(settings)(letter);

  const folder = mailFolder(settings);
  const mails = await Promise.all(
    (await readdir(folder)).map(async (file) =>
      simpleParser(await readFile(join(folder, file))),
    ),
  );
  expect(mails).toHaveLength(letters.length);
  for (const { to, subject, lead } of letters)
    expect(mails).toContainEqual(
      expect.objectContaining({
        to: expect.objectContaining({ value: [{ address: to, name: "" }] }),
        subject,
        text: expect.stringContaining(lead),
      }),
    );
  for (const { headers, html } of mails) {
    expect(headers.has("bcc")).toBe(false);
    expect(html).not.toMatch(/<b>|&lt;\{/);
  }
});
