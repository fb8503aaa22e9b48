import { schoolDay } from "@chairtime/contract";
import type { Locator } from "playwright-core";
import { expect } from "vitest";
import type { App } from "../support/app";
import { ZONE } from "../support/calendar";
import { PHONE, test } from "../support/journey";
import { STEP } from "../support/school";
import * as steps from "../support/steps";

const MOST_TABS = 80;

function hasFocus(control: Locator): Promise<boolean> {
  return control.evaluate((element) => element === document.activeElement);
}

async function tabTo(
  { page }: App,
  control: Locator,
  key = "Tab",
): Promise<void> {
  await control.waitFor();
  for (let presses = 0; !(await hasFocus(control)); presses++) {
    if (presses === MOST_TABS)
      throw new Error(`${key} never reaches ${control}.`);
    await page.keyboard.press(key);
  }
}

/** Reaches a control, sees that it shows the focus, and works it. */
async function press(app: App, control: Locator, key = "Enter"): Promise<void> {
  await expect(control).not.toBeDisabled();
  await tabTo(app, control);
  expect(
    await control.evaluate(
      (element) => getComputedStyle(element, "::after").borderTopWidth,
    ),
    `the ring around ${control}`,
  ).toBe("3px");
  await app.page.keyboard.press(key);
}

async function write(app: App, field: string, text: string): Promise<void> {
  await tabTo(app, app.field(field));
  await app.page.keyboard.type(text);
}

function heard({ page }: App, text: string): Locator {
  return page.getByRole("log").filter({ hasText: text });
}

test("the clinic loop works by keyboard alone, and a screen reader hears what others do", async ({
  open,
  school,
  clinic,
  student: learner,
  preceptor: teacher,
  patientCase,
}) => {
  const session = await school.addSessionSoon(clinic, teacher);
  const device = { hasTouch: false, reducedMotion: "reduce" } as const;
  const [student, preceptor] = await Promise.all([
    open(
      learner,
      `schedule?clinic=${clinic.id}&date=${schoolDay(session.start, ZONE)}`,
      device,
    ),
    open(teacher, "", device),
  ]);
  await preceptor.heading("Today").waitFor();

  const tile = student.row(clinic.name, "4 free");
  await press(student, tile);
  await press(student, student.button("Close"));
  await expect.poll(() => hasFocus(tile)).toBe(true);
  await student.page.keyboard.press("Enter");
  await press(student, student.chair(2), "Space");
  await press(student, student.button("Request chair 2"));
  await expect(
    heard(preceptor, `${learner.fullName} requested a chair`),
  ).toBeVisible();

  await press(preceptor, preceptor.row("asks for a chair"));
  const decline = preceptor.button(`Decline ${learner.fullName}`);
  await press(preceptor, decline);
  await preceptor.dialog.field("Reason").waitFor();
  for (let presses = 0; presses < 6; presses++) {
    await preceptor.page.keyboard.press("Tab");
    expect(await preceptor.dialog.root.locator(":focus").count()).toBe(1);
  }
  await preceptor.page.keyboard.press("Escape");
  await expect.poll(() => hasFocus(decline)).toBe(true);
  await press(preceptor, preceptor.button(`Approve ${learner.fullName}`));
  await expect(heard(student, "approved your chair")).toBeVisible();

  await press(student, student.button("Start check"));
  await expect(heard(preceptor, "Start check called at chair 2")).toBeVisible();
  await press(preceptor, preceptor.row("Start check", "Chair 2"));
  await press(preceptor, preceptor.button("Pass check"));
  await expect(heard(student, "Start check: passed")).toBeVisible();

  await press(student, student.button("Log a procedure"));
  await write(student, "What you did", "Bonded and cured.");
  await press(student, student.button("Submit for review"));
  await press(preceptor, preceptor.row(STEP.description, "To review"));
  await press(preceptor, preceptor.button("Approve"));
  await expect(
    heard(student, `approved your entry on ${patientCase.caseCode}`),
  ).toBeVisible();

  await press(student, student.tab("Progress"));
  await expect(steps.competencyBar(student, 1)).toBeVisible();
});

/** Doubles the text and nothing else, as a phone's setting does. */
async function doubleText(app: App): Promise<App> {
  const heading = app.page.getByRole("heading", { name: /^(Today|Chair)$/ });
  const size = () =>
    heading.evaluate((element) =>
      parseFloat(getComputedStyle(element).fontSize),
    );
  const before = await size();
  // A device holds the tabs' labels to 130%, which a browser cannot be told.
  await app.page.addStyleTag({
    content:
      "html { text-size-adjust: 200% !important } [role=tablist] { text-size-adjust: 130% }",
  });
  await expect.poll(size).toBe(2 * before);
  return app;
}

/** The texts that are cut short, or that run off the side of the screen. */
function cutTexts({ page }: App): Promise<string[]> {
  return page
    .locator(
      "[dir=auto]:visible:not(input, [inert] *, [role=log] *, [role=tablist] *)",
    )
    .evaluateAll((texts) =>
      texts
        .filter(
          (text) =>
            text.scrollWidth > text.clientWidth + 1 ||
            text.getBoundingClientRect().right > innerWidth + 1,
        )
        .map((text) => text.textContent ?? ""),
    );
}

test("the clinic loop works on a phone with text at 200%, and no text is cut", async ({
  open,
  school,
  clinic,
  student: learner,
  preceptor: teacher,
  patientCase,
}) => {
  const session = await school.addSessionSoon(clinic, teacher);
  const device = { viewport: PHONE, isMobile: true };
  const [student, preceptor] = await Promise.all([
    open(learner, `sessions/${session.id}`, device).then(doubleText),
    open(teacher, "", device).then(doubleText),
  ]);
  async function tap(app: App, control: Locator): Promise<void> {
    await control.waitFor();
    expect.soft(await cutTexts(app), `beside ${control}`).toEqual([]);
    await control.click();
  }

  await tap(student, student.button("Request next free chair"));
  await tap(preceptor, preceptor.row("asks for a chair"));
  await tap(preceptor, preceptor.button(`Approve ${learner.fullName}`));
  await tap(student, student.button("Start check"));
  await tap(preceptor, preceptor.button("Back"));
  await tap(preceptor, preceptor.row("Start check", "Chair 1"));
  await tap(preceptor, preceptor.button("Pass check"));
  await tap(student, student.row(patientCase.caseCode));
  await tap(student, student.button("Log a procedure"));
  await student.fill({ "What you did": "Bonded and cured." });
  await tap(student, student.button("Submit for review"));
  await tap(preceptor, preceptor.row(STEP.description, "To review"));
  await tap(preceptor, preceptor.button("Approve"));
  await tap(student, student.tab("Progress"));
  await tap(student, steps.competencyBar(student, 1));
});
