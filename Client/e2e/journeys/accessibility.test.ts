import { type Role, ROLES } from "@chairtime/contract";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect } from "vitest";
import { DETAILS, TABS } from "../../src/routes/screenMap";
import type { App } from "../support/app";
import { violationsIn } from "../support/axe";
import { PHONE, TABLET, test as journey } from "../support/journey";
import { PASSWORD } from "../support/school";
import { signIn } from "../support/steps";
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

/** For each role, dialogs by the screen that they open from. Each button after the first is in the dialog before it. */
const DIALOGS: Record<Role, [Screen, ...buttons: (string | RegExp)[]][]> = {
  student: [
    ["Profile", "Request data deletion"],
    ["Case", "Propose a step"],
  ],
  preceptor: [
    ["Request", /^Decline /],
    ["Entry", "Saved comments"],
    ["Chairs", /^Chairs: /],
  ],
  admin: [
    ["Cases", "More filters"],
    ["Cases", /^State: /],
    ["Schedule", /^Person: /],
    ["Case", "Case actions", "Transfer to another student"],
    ["Requirements", "New requirement"],
  ],
};

async function check(app: App, state: string): Promise<void> {
  expect.soft(await violationsIn(app), state).toEqual([]);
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
  test("the ways to sign in meet WCAG 2.1 AA", async ({
    open,
    school,
    student,
  }) => {
    const app = await open(null, "", device);
    await app.tap("Sign in");
    await app.alert("Enter your password.").waitFor();
    await check(app, "sign-in");

    await app.tap("E-mail me a sign-in link");
    await app.fill({ "E-mail": student.email });
    await check(app, "asking for a link");
    await app.tap("Send the e-mail");
    await app.heading("Check your e-mail").waitFor();
    await app.tap("Sign in");
    await app.alert("six digits").waitFor();
    await check(app, "typing the code");

    await app.visit((await school.letterTo(student, "Sign in")).link);
    await app.button("Sign in here").waitFor();
    await check(app, "the mailed link");
    await app.tap("Sign in here");
    await app.field("New password").waitFor();
    await check(app, "the offer of a password");

    const email = `new.${student.email}`;
    await student.api("changeEmail", {
      body: { email, currentPassword: PASSWORD },
    });
    await app.visit((await school.letterTo({ email }, "Confirm")).link);
    await app.button("Use this address").waitFor();
    await check(app, "confirming an address");

    await app.visit((await school.invite("preceptor")).link);
    await app.tap("Join");
    await app.alert("10 characters").waitFor();
    await check(app, "an invitation");
  });

  test("the PIN and the lock meet WCAG 2.1 AA", async ({ open, preceptor }) => {
    const app = await open(null, "", device);
    await signIn(app, preceptor);
    await app.tap("Choose a PIN");
    await app.dialog.button("Erase").waitFor();
    await app.page.keyboard.type("1234");
    await app.alert("too easy").waitFor();
    await check(app, "choosing a PIN");
    await app.page.keyboard.type("25802580");
    await app.announcement("PIN set").waitFor();

    await app.tap("Lock now");
    await app.heading("Locked").waitFor();
    await app.page.keyboard.type("0001");
    await app.alert("4 tries are left").waitFor();
    await check(app, "the lock with a PIN");
    await app.tap("Use my password");
    await app.tap("Unlock");
    await app.alert(/password/i).waitFor();
    await check(app, "the lock with a password");
  });

  test("dialogs meet WCAG 2.1 AA, keep the focus and give it back", async ({
    open,
    tour,
  }) => {
    for (const role of ROLES) {
      const app = await open(tour.members[role], "", device);
      await app.tab("Home").waitFor();
      for (const [screen, first, ...inner] of DIALOGS[role]) {
        const name = `${role}, ${screen}, ${inner.at(-1) ?? first}`;
        await app.moveTo(tour.pathOf(screen, role));
        const opener = app
          .button(first!)
          .and(app.root.locator(":not([inert] *)"))
          .last();
        await opener.press("Enter");
        for (const button of inner)
          await app.dialog.button(button).press("Enter");
        await app.dialog.button("Close").waitFor();
        await check(app, name);

        // Close comes first, so these go off each end of the dialog.
        await app.dialog.button("Close").focus();
        for (const key of ["Shift+Tab", "Shift+Tab", "Tab", "Tab", "Tab"]) {
          await app.page.keyboard.press(key);
          expect
            .soft(
              await app.dialog.root.locator(":focus").count(),
              `${name} keeps the focus`,
            )
            .toBe(1);
        }
        await app.page.keyboard.press("Escape");
        await expect(app.dialog.root).not.toBeVisible();
        await expect(
          opener.and(app.root.locator(":focus")),
          name,
        ).toBeVisible();
      }
    }
  });

  for (const role of ROLES)
    test(`the ${role}'s screens meet WCAG 2.1 AA`, async ({ open, tour }) => {
      const app = await open(tour.members[role], "", device);
      for (const { screen, path } of tour.stopsOf(role)) {
        await app.tab("Home").waitFor();
        await app.moveTo(path);
        await check(app, screen);
        expect
          .soft(await app.text(DEAD_END).isVisible(), `${screen} is a dead end`)
          .toBe(screen === "Missing");

        const further = FURTHER[`${role} ${screen}`];
        if (!further) continue;
        for (const reach of further) {
          await reach(app);
          await check(app, `beyond ${screen}`);
        }
        await app.visit("");
      }
    });
});
