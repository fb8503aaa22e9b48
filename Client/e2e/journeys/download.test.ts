import { expect } from "vitest";
import { downloadedBytes } from "../support/download";
import { test } from "../support/journey";

test("the sign-in shows after less than 1 MB, fonts included", async ({
  open,
}) => {
  const app = await open(null);
  await expect(app.button("Sign in")).toBeVisible();
  await app.page.waitForLoadState("networkidle");
  const bytes = await downloadedBytes(app.page);
  // Far less would mean that the script was not counted.
  expect(bytes).toBeGreaterThan(300_000);
  expect(bytes).toBeLessThan(1_000_000);
});
