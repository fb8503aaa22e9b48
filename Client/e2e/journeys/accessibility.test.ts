import { AxeBuilder } from "@axe-core/playwright";
import { type Role, ROLES } from "@chairtime/contract";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect } from "vitest";
import { DETAILS, TABS } from "../../src/routes/screenMap";
import type { App } from "../support/app";
import { PHONE, TABLET, test as journey } from "../support/journey";
import { planTour, type Screen, screensOf } from "../support/tour";

const PICTURE = join(import.meta.dirname, "../../public/logo/icon.png");
const DEAD_END =
  /^(Not available|This could not be loaded|This screen could not be shown)$/;

const test = journey.extend<{ tour: Awaited<ReturnType<typeof planTour>> }>({
  tour: [
    async ({ school }, provide) => provide(await planTour(school)),
    { scope: "worker" },
  ],
});

/** The dialogs, errors and other states that a link cannot reach. Each leads on from the one before. */
const FURTHER: Partial<
  Record<`${Role} ${Screen}`, ((app: App) => Promise<void>)[]>
> = {
  "student OpenSlots": [
    async (app) => {
      await app.row("Dr.", "free").last().click();
      await app.option("P-").first().click();
    },
  ],
  "student Case": [
    async (app) => {
      await app.tap("Add photo");
      await app.chooseFiles(app.dialog.button("Library"), {
        name: "before.png",
        mimeType: "image/png",
        buffer: await readFile(PICTURE),
      });
      await app.dialog.button("Add 1 photo").waitFor();
    },
    async (app) => {
      await app.dialog.tap("Add 1 photo");
      await app.tap("Photo 1");
      await app.dialog.picture("Photo").waitFor();
    },
  ],
  "student NewEntry": [
    async (app) => {
      await app.option("Something not in the plan").click();
      await app.tap("Pick on the tooth chart");
      await app.dialog.option(/^Tooth 14$/).click();
    },
  ],
  "preceptor Board": [
    async (app) => {
      await app.row("Chair 1", "Start check").click();
      await app.dialog.button("Pass check").waitFor();
    },
  ],
  "admin NewSession": [
    async (app) => {
      await app.tap("Save session");
      await app.alert("Choose a clinic.").waitFor();
    },
    async (app) => {
      await app.tap("Open the calendar");
      await app.dialog.button("Next month").waitFor();
    },
  ],
  "admin Import": [
    async (app) => {
      await app.chooseFiles(app.button("Choose a file"), {
        name: "procedures.csv",
        mimeType: "text/csv",
        buffer: Buffer.from(
          "Code,Description,Category\nD2987,Onlay,\n2X,Mistyped,\n",
        ),
      });
      await app.text(/^Line 3, /).waitFor();
    },
  ],
};

/** As the browser's Forward button would, which spares loading the app again. */
async function moveTo({ page }: App, path: string): Promise<void> {
  await page.evaluate(async (url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
    await new Promise((drawn) =>
      requestAnimationFrame(() => requestAnimationFrame(drawn)),
    );
  }, `/app/${path}`);
}

async function violationsIn({ page }: App): Promise<string[]> {
  // A spinner is an animation too, so this also waits for the screen's data.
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

test("the tour leaves out no screen", () => {
  expect(new Set(ROLES.flatMap(screensOf))).toEqual(
    new Set(Object.keys({ ...TABS, ...DETAILS })),
  );
});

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

  for (const role of ROLES)
    test(`the ${role}'s screens meet WCAG 2.1 AA`, async ({ open, tour }) => {
      const app = await open(tour.members[role], "", device);
      for (const { screen, path } of tour.stopsOf(role)) {
        await app.tab("Home").waitFor();
        await moveTo(app, path);
        expect.soft(await violationsIn(app), screen).toEqual([]);
        expect
          .soft(await app.text(DEAD_END).isVisible(), `${screen} is a dead end`)
          .toBe(screen === "Missing");

        const further = FURTHER[`${role} ${screen}`];
        if (!further) continue;
        for (const reach of further) {
          await reach(app);
          expect.soft(await violationsIn(app), `beyond ${screen}`).toEqual([]);
        }
        await app.visit("");
      }
    });
});
