import { AxeBuilder } from "@axe-core/playwright";
import type { Role } from "@chairtime/contract";
import { describe, expect } from "vitest";
import type { App } from "../support/app";
import { PHONE, TABLET, test } from "../support/journey";
import { sampleMember } from "../support/school";

/** Each stop leads on from the one before, and waits for something that only it shows. */
const TOURS: Record<Role, Record<string, (app: App) => Promise<void>>> = {
  student: {
    Home: (app) => app.row("All notices").waitFor(),
    async Schedule(app) {
      await app.tab("Schedule").click();
      await app.tap("Next week");
      await app.row("Clinic").and(app.row("–")).first().waitFor();
    },
    async "Next free slot"(app) {
      await app.tap("Next free slot");
      await app.heading("Next free slot").waitFor();
      await app.row("Dr.", "free").first().waitFor();
    },
    async Booking(app) {
      await app.row("Dr.", "free").last().click();
      await app.page
        .getByRole("radio", { name: "P-", disabled: false })
        .first()
        .click();
    },
    async Case(app) {
      await app.tab("Cases").click();
      await app.row("P-").first().click();
      await app.heading("Treatment plan").waitFor();
    },
    async "Log a procedure"(app) {
      await app.tap("Log a procedure");
      await app.option("Something not in the plan").click();
    },
    async "Tooth picker"(app) {
      await app.tap("Pick on the tooth chart");
      await app.dialog.option(/^Tooth 14$/).click();
    },
    async Progress(app) {
      await app.dialog.tap("Close");
      await app.tab("Progress").click();
      await app.text("categories met").waitFor();
    },
  },
  preceptor: {
    Home: (app) => app.row("All notices").waitFor(),
    async "Queue and review"(app) {
      await app.tab("Queue").click();
      await app.heading("Queue").waitFor();
      await app.row("Entry ·", "P-").first().click();
      await app.button("Return").waitFor();
    },
    async Calendar(app) {
      await app.tab("Schedule").click();
      await app.row("Clinic A").first().waitFor();
    },
    async Session(app) {
      await app.row("Clinic A").last().click();
      await app.heading("Chairs").waitFor();
    },
    async "Chair board"(app) {
      await app.visit(`${/sessions\/[\w-]+/.exec(app.page.url())?.[0]}/board`);
      await app.row("Bookings").waitFor();
    },
    async More(app) {
      await app.tab("More").click();
      await app.button("Sign out").waitFor();
    },
  },
  admin: {
    async "Form with errors"(app) {
      await app.visit("sessions/new");
      await app.tap("Save session");
      await app.alert("Choose a clinic.").waitFor();
    },
    async "Date picker"(app) {
      await app.tap("Open the calendar");
      await app.dialog.button("Next month").waitFor();
    },
    async "Chair use"(app) {
      await app.visit("chair-use");
      await app.choose("Clinic", "Oral Surgery");
      await app.heading("Clinic").waitFor({ state: "hidden" });
      await app.text("offered").waitFor();
    },
    async "Class grid"(app) {
      await app.visit("class-progress");
      await app.row("competencies passed").first().waitFor();
    },
    async "Case editor"(app) {
      await app.tab("Cases").click();
      await app.tap("New case");
      await app.field("Procedure code").waitFor();
    },
    async People(app) {
      await app.visit("people");
      await app.row("class of").first().waitFor();
    },
    async "Form builder"(app) {
      await app.visit("evaluation-forms/new");
      await app.field("Label").waitFor();
    },
    async Settings(app) {
      await app.visit("school");
      await app.option("Clinic A").waitFor();
    },
  },
};

async function violationsIn({ page }: App): Promise<string[]> {
  await page.waitForFunction(() => document.getAnimations().length === 0);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .slice(0, 3)
      .map(
        ({ html, failureSummary }) =>
          `${id}: ${failureSummary} ${html.slice(0, 300)}`,
      ),
  );
}

describe.each([
  { colorScheme: "light", viewport: TABLET },
  { colorScheme: "dark", viewport: PHONE },
] as const)("in $colorScheme, $viewport.width wide", (device) => {
  test("sign-in meets WCAG 2.1 AA", async ({ open }) => {
    const app = await open(null, "", device);
    await app.tap("Sign in");
    await app.alert("Enter your password.").waitFor();

    expect(await violationsIn(app)).toEqual([]);
  });

  for (const role of ["student", "preceptor", "admin"] as const)
    test(`the ${role}'s screens meet WCAG 2.1 AA`, async ({ open, school }) => {
      const app = await open(
        await sampleMember(school.server, role),
        "",
        device,
      );
      for (const [screen, reach] of Object.entries(TOURS[role])) {
        await reach(app);
        expect.soft(await violationsIn(app), screen).toEqual([]);
      }
    });
});
