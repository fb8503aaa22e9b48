import { ROLES } from "@chairtime/contract";
import { expect } from "vitest";
import type { App } from "../support/app";
import { test } from "../support/journey";
import { School } from "../support/school";
import { planTour } from "../support/tour";

const SMALL_PHONE = { width: 320, height: 568 };
const LEAST_ROOM_TO_SCROLL = 120;

/** The texts and controls that reach out of what holds them, and the scrolling parts that are left no room. */
async function misfitsIn(app: App): Promise<string[]> {
  await app.settled();
  return app.page.evaluate((leastRoom) => {
    const reachesOut = (element: Element): boolean => {
      const { left, right } = element.getBoundingClientRect();
      const around = element.parentElement!.getBoundingClientRect();
      return (
        left < Math.max(0, around.left) - 1 ||
        right > Math.min(innerWidth, around.right) + 1
      );
    };
    const hasNoRoom = (element: Element): boolean =>
      getComputedStyle(element).overflowY === "auto" &&
      element.clientHeight < Math.min(leastRoom, element.scrollHeight);
    return [...document.querySelectorAll("#root :is(div, h1, h2, button)")]
      .filter(
        (element) =>
          element.checkVisibility() &&
          !element.closest("[inert], [role=log], [role=tablist]") &&
          (element.matches("[dir=auto], button")
            ? reachesOut(element)
            : hasNoRoom(element)),
      )
      .map((element) => element.textContent.slice(0, 40));
  }, LEAST_ROOM_TO_SCROLL);
}

test("every screen fits a small phone, with each name one word as long as its field allows", async ({
  open,
  school: { server },
}) => {
  const tour = await planTour(
    await School.at(server, (text, limit) => text.padEnd(limit, "n")),
  );

  await Promise.all(
    ROLES.map(async (role) => {
      const app = await open(tour.members[role], "", {
        viewport: SMALL_PHONE,
        reducedMotion: "reduce",
      });
      await app.heading("Today").waitFor();
      for (const { screen, path } of tour.stopsOf(role)) {
        await app.moveTo(path);
        expect.soft(await misfitsIn(app), `${role} ${screen}`).toEqual([]);
      }
    }),
  );
});
