// Redraws the pictures in Misc/docs/pictures from the sample school, in the middle of a clinic morning.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chromium, type Locator, type Page } from "playwright-core";
import sharp from "sharp";
import { buildApp } from "../Server/src/app";
import { openInMemory } from "../Server/src/config/embeddedDriver";
import { openServices } from "../Server/src/config/services";
import { readSettings } from "../Server/src/config/settings";
import { addSample, newSamplePassword } from "../Server/src/sample/addSample";
import { MAIL_DOMAIN } from "../Server/src/sample/cast";
import { findChromium, run } from "./tools";

const FOLDER = "Misc/docs/pictures";
const MORNING = new Date("2027-03-10T10:20:00-05:00");
const TABLET = { width: 1280, height: 800 };
const PHONE = { width: 390, height: 844 };
const GAP = 24;

run("tsx scripts/build.ts");
const scratch = mkdtempSync(join(tmpdir(), "chairtime-screenshots-"));
process.on("exit", () => rmSync(scratch, { recursive: true, force: true }));
const services = await openServices(
  readSettings({ DATA_DIR: scratch }),
  await openInMemory(),
  () => MORNING,
);
const password = newSamplePassword();
await addSample(services, password);
const app = await buildApp(services, async (server) => {
  // The app takes the time from this header.
  server.addHook(
    "onRequest",
    async (_, reply) => void reply.header("date", MORNING.toUTCString()),
  );
});
const url = await app.listen({ host: "127.0.0.1", port: 0 });
const browser = await chromium.launch({
  executablePath: findChromium(),
  args: ["--disable-background-networking"],
});

function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name }).first();
}

async function signIn(
  role: "student" | "preceptor",
  viewport: typeof TABLET,
  colorScheme: "light" | "dark",
): Promise<Page> {
  const page = await browser.newPage({
    viewport,
    screen: viewport,
    colorScheme,
    hasTouch: true,
  });
  await page.goto(`${url}/app/`);
  await page
    .getByLabel("E-mail", { exact: true })
    .fill(`${role}@${MAIL_DOMAIN}`);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await button(page, /^Sign in$/).click();
  await button(page, "Got it").click();
  return page;
}

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

async function shoot(page: Page, shown: Locator): Promise<Buffer> {
  await shown.waitFor();
  await page.mouse.move(0, 0);
  await page.waitForFunction("document.getAnimations().length === 0");
  return page.screenshot();
}

/** Several pictures stand side by side. */
async function save(
  name: string,
  size: typeof TABLET,
  ...pictures: Buffer[]
): Promise<void> {
  const file = join(FOLDER, `${name}.png`);
  const width = pictures.length * (size.width + GAP) - GAP;
  await sharp({
    create: {
      width,
      height: size.height,
      channels: 4,
      background: "transparent",
    },
  })
    .composite(
      pictures.map((input, index) => ({
        input,
        top: 0,
        left: index * (size.width + GAP),
      })),
    )
    .png({ palette: true, dither: 0 })
    .toFile(file);
  console.log(file);
}

const student = await signIn("student", TABLET, "light");
await openTab(student, "Schedule");
await button(student, "Next week").click();
await button(student, /^Clinic A · Thu, Mar 18.* free/).click();
await student
  .getByRole("radio", { name: /^Chair \d+$/ })
  .first()
  .click();
await student
  .getByRole("radio", { name: "P-", disabled: false })
  .first()
  .click();
await student
  .getByRole("heading", { name: "Chair", exact: true })
  .scrollIntoViewIfNeeded();
await save(
  "schedule",
  TABLET,
  await shoot(student, button(student, "Request chair")),
);

await openTab(student, "Cases");
await button(student, /^P-.* [2-9] of \d done.*In treatment/).click();
await save(
  "case",
  TABLET,
  await shoot(student, button(student, "Log a procedure")),
);

const preceptor = await signIn("preceptor", TABLET, "dark");
await openTab(preceptor, "Chairs");
await save(
  "chairs",
  TABLET,
  await shoot(preceptor, button(preceptor, /^Chair 1 /)),
);

const phone = await signIn("student", PHONE, "light");
const home = await shoot(phone, button(phone, "All notices"));
await openTab(phone, "Progress");
const progress = await shoot(phone, phone.getByText("categories met"));
const darkPhone = await signIn("preceptor", PHONE, "dark");
await openTab(darkPhone, "Schedule");
const week = await shoot(darkPhone, button(darkPhone, /^Clinic A · Mon/));
await openTab(darkPhone, "Queue");
await darkPhone.getByRole("heading", { name: "Queue" }).waitFor();
await button(darkPhone, /Entry\s· /).click();
const review = await shoot(darkPhone, button(darkPhone, /^Return$/));
await save("phones", PHONE, home, week, progress, review);

await browser.close();
await app.close();
await services.close();
