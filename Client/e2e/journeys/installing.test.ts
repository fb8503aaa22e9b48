import { expect } from "vitest";
import { test } from "../support/journey";
import { partOf, serveReleases } from "../support/releases";

test("the browser finds the app fit to install", async ({ open }) => {
  const app = await open(null);
  const browser = await app.page.context().newCDPSession(app.page);
  const { errors, manifest } = await browser.send("Page.getAppManifest");
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: "Chairtime", display: "kStandalone" });
  expect(manifest.icons).toHaveLength(3);
  for (const { url } of manifest.icons!)
    expect((await fetch(url)).headers.get("content-type")).toBe("image/png");
});

test("the app starts offline at any link, and its cache holds no reply of the API", async ({
  open,
  student,
  patientCase,
}) => {
  const app = await open(student);
  await app.installed();
  await app.heading("Home").waitFor();
  expect(new URL(app.page.url()).pathname).toBe("/app/");
  await app.tab("Cases").click();
  await app.row(patientCase.caseCode).waitFor();
  await app.tab("More").click();
  await app.tap("Sign out");
  await app.button("Sign in").waitFor();

  await app.page.context().setOffline(true);
  await app.visit(`cases/${patientCase.id}?from=mail`);
  await expect(app.button("Sign in")).toBeVisible();

  const cached = await app.page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) =>
        (await caches.open(name)).keys(),
      ),
    );
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cached).toContain("/app/index.html");
  expect(cached.filter((path) => !/^\/app\/.*\.\w+$/.test(path))).toEqual([]);
});

test("a new release is offered without disturbing a form, and the old one stays whole", async ({
  open,
  school,
  student,
}) => {
  const site = await serveReleases(school.server.url);
  await site.publish("first");
  const app = await open(student, "password", { serverUrl: site.url });
  const release = () =>
    app.page.locator("[data-release]").getAttribute("data-release");
  await app.installed();
  await app.field("New password").pressSequentially("half a ");
  expect(await app.button("Update").count()).toBe(0);

  await site.publish("second");
  // A browser folds a check into one that is still under way, which may have seen the first release.
  await expect
    .poll(
      async () => {
        await app.page.evaluate(() => dispatchEvent(new Event("online")));
        return app.text("A new version is ready.").isVisible();
      },
      { interval: 1000 },
    )
    .toBe(true);
  await app.page.keyboard.type("sentence");
  await expect(app.field("New password")).toHaveValue("half a sentence");
  expect(await release()).toBe("first");
  expect(
    await app.page.evaluate(
      async (path) => (await fetch(path)).text(),
      partOf("first"),
    ),
  ).toBe("// first");

  const asked = new Promise((resolve) =>
    app.page.once("dialog", (dialog) => void dialog.accept().then(resolve)),
  );
  await Promise.all([asked, app.page.waitForEvent("load"), app.tap("Update")]);
  expect(await release()).toBe("second");
  await expect(app.field("New password")).toBeVisible();
});
