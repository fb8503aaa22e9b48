/* eslint-disable no-empty-pattern -- Vitest reads what a fixture needs from that pattern. */
import type { CaseDetail, Clinic, Session } from "@chairtime/contract";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import {
  type Browser,
  type BrowserContextOptions,
  chromium,
  type Page,
} from "playwright-core";
import { test as base, expect, inject } from "vitest";
import { App } from "./app";
import { PATIENCE_MS } from "./matchers";
import { type Member, School } from "./school";

export const TABLET = { width: 1280, height: 800 };
export const PHONE = { width: 390, height: 844 };
/** For a page that uses `page.route`, which misses requests once a service worker controls the page. */
export const ROUTED = { serviceWorkers: "block" } as const;

const RESULTS = join(import.meta.dirname, "../results");

/** Opens the app on a device of its own, as that member or signed out. */
export type Open = (
  member: Member | null,
  path?: string,
  device?: BrowserContextOptions & { serverUrl?: string },
) => Promise<App>;

interface Fixtures {
  browser: Browser;
  school: School;
  open: Open;
  pair: [student: Member, preceptor: Member];
  admin: Member;
  student: Member;
  preceptor: Member;
  /** Has 20 chairs. */
  clinic: Clinic;
  /** The student's, supervised by the preceptor, with one step. */
  patientCase: CaseDetail;
  /** The preceptor's, in the clinic, on the morning of MONDAY, with four slots. */
  session: Session;
}

async function keepEvidence(page: Page, name: string): Promise<void> {
  const path = join(RESULTS, name.replace(/\W+/g, "-"));
  await mkdir(RESULTS, { recursive: true });
  await page.screenshot({ path: `${path}.png` });
  await writeFile(
    `${path}.txt`,
    `${page.url()}\n${await page.locator("body").ariaSnapshot()}`,
  );
}

/** Each fixture is made only for a journey that names it. A failure leaves its screens in results/. */
export const test = base.extend<Fixtures>({
  browser: [
    async ({}, provide) => {
      const browser = await chromium.launch({
        executablePath: process.env.CHROMIUM,
        args: ["--disable-background-networking"],
      });
      await provide(browser);
      await browser.close();
    },
    { scope: "worker" },
  ],
  school: [
    async ({}, provide) => provide(await School.at(inject("standIn"))),
    { scope: "worker" },
  ],

  async open({ browser, school, task }, provide) {
    const pages: Page[] = [];
    const errors: string[] = [];
    await provide(
      async (
        member,
        path = "",
        { serverUrl = school.server.url, ...device } = {},
      ) => {
        const page = await browser.newPage({
          viewport: TABLET,
          screen: device.viewport ?? TABLET,
          hasTouch: true,
          ...device,
        });
        pages.push(page);
        page.setDefaultTimeout(PATIENCE_MS);
        page.on("pageerror", (error) =>
          errors.push(error.stack ?? error.message),
        );
        page.on("console", (message) => {
          // The browser logs every refusal and lost connection, and those are the app's to handle.
          if (
            ["error", "warning"].includes(message.type()) &&
            !/^(Failed to load resource|WebSocket connection to|Service Worker registration blocked by Playwright)/.test(
              message.text(),
            )
          )
            errors.push(message.text());
        });
        // Once only, so that a sign-out outlasts a reload.
        if (member)
          await page.addInitScript(
            (kept) => {
              if (!sessionStorage.getItem("seeded"))
                sessionStorage.setItem("chairtime.signIn", kept);
              sessionStorage.setItem("seeded", "yes");
            },
            JSON.stringify({ ...member.kept, ownDevice: true }),
          );
        const app = new App(page, serverUrl);
        await app.visit(path);
        return app;
      },
    );
    for (const [index, page] of pages.entries()) {
      if (task.result?.state === "fail")
        await keepEvidence(page, `${task.name} ${index + 1}`);
      await page.close();
    }
    expect(errors, "errors and warnings in the page").toEqual([]);
  },

  pair: async ({ school }, provide) =>
    provide(
      await Promise.all([
        school.addMember("student"),
        school.addMember("preceptor"),
      ]),
    ),
  admin: ({ school }, provide) => provide(school.admin),
  student: ({ pair }, provide) => provide(pair[0]),
  preceptor: ({ pair }, provide) => provide(pair[1]),
  clinic: async ({ school }, provide) => provide(await school.addClinic()),
  patientCase: async ({ school, student, preceptor }, provide) =>
    provide(await school.addCase(student, preceptor)),
  session: async ({ school, clinic, preceptor }, provide) =>
    provide(await school.addSession(clinic, preceptor)),
});
