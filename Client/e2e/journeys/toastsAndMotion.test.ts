import { describe, expect } from "vitest";
import type { App } from "../support/app";
import { MONDAY } from "../support/calendar";
import { PHONE, ROUTED, TABLET, test } from "../support/journey";
import { unique } from "../support/school";

/**
 * Collects what moves or fades from now on: CSS animations and transitions, and any element whose
 * transform or opacity a script takes through more than three values.
 */
async function watchMotion({ page }: App): Promise<() => Promise<string[]>> {
  const moved = await page.evaluateHandle(() => {
    const found = new Set<string>();
    const note = (element: Element) =>
      found.add((element.cloneNode() as Element).outerHTML.slice(0, 300));
    for (const type of ["animationstart", "transitionrun"])
      addEventListener(type, ({ target }) => note(target as Element), true);
    const looks = new WeakMap<Element, Set<string>>();
    new MutationObserver((changes) => {
      for (const element of changes.map(
        ({ target }) => target as HTMLElement,
      )) {
        const seen = looks.get(element) ?? new Set();
        looks.set(
          element,
          seen.add(element.style.transform + element.style.opacity),
        );
        if (seen.size > 3) note(element);
      }
    }).observe(document.body, { subtree: true, attributeFilter: ["style"] });
    return found;
  });
  return () => moved.evaluate((found) => [...found]);
}

describe.each([TABLET, PHONE])("$width wide", (viewport) => {
  test("a toast sits clear of the tabs and of the main action", async ({
    open,
    admin,
  }) => {
    const app = await open(admin, "clinics", { viewport });
    await app.tap("New clinic");
    await app.fill({ Name: unique("Clinic"), Chairs: "4" });
    await app.tap("Save clinic");
    const toast = app.announcement("Clinic saved");
    await expect(app.button("Save clinic")).not.toBeVisible();

    const { y, height } = (await toast.boundingBox())!;
    for (const below of [
      app.button("New clinic"),
      app.page.getByRole("tablist"),
    ])
      expect(y + height).toBeLessThan((await below.boundingBox())!.y);
  });

  test("a toast shows over an open dialog", async ({
    open,
    school,
    student,
    preceptor,
    patientCase,
  }) => {
    const entry = await school.logEntry(student, patientCase);
    const app = await open(preceptor, `entries/${entry.id}`, {
      viewport,
      ...ROUTED,
    });
    await app.fill({ "Comment (needed to return)": "Name the shade." });
    await app.tap("Saved comments");
    await app.page.route("**/saved-comments", (route) =>
      route.fulfill({ status: 500 }),
    );
    await app.dialog.tap("Save what I typed");

    await expect(
      app.dialog.root.getByRole("status").filter({ hasText: /\w/ }),
    ).toBeVisible();
  });

  for (const reducedMotion of ["reduce", "no-preference"] as const)
    test(`with motion set to ${reducedMotion}, ${reducedMotion === "reduce" ? "nothing moves" : "the same walk has motion"}`, async ({
      open,
      school,
      student,
      clinic,
      session,
      patientCase,
    }) => {
      await school.book(session, patientCase);
      const app = await open(
        student,
        `schedule?date=${MONDAY}&clinic=${clinic.id}`,
        { viewport, reducedMotion, ...ROUTED },
      );
      const tile = app.row(clinic.name, "Chair 1");
      await tile.waitFor();
      const motion = await watchMotion(app);

      await tile.click();
      await app.tap("Cancel booking");
      await app.dialog.tap("Cancel booking");
      await app.announcement("Booking cancelled").waitFor();
      await app.tap(/^(Back|Close)$/);

      // A week that never arrives keeps the spinner and the loading bar on screen.
      await app.page.route("**/sessions?*", () => undefined);
      await app.swipe("left");
      await app.tap("Next week");
      await app.tap("Next week");
      await app.page
        .getByRole("progressbar", { name: "Loading" })
        .locator("svg, [role=progressbar]")
        .waitFor();
      await app.tab("Cases").click();
      await app.row(patientCase.caseCode).click();
      await app.heading(patientCase.caseCode).waitFor();

      if (reducedMotion === "reduce") expect(await motion()).toEqual([]);
      else expect(await motion()).not.toEqual([]);
    });
});
