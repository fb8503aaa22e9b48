import type { Page } from "playwright-core";

/** As they crossed the network, so compressed and with their headers. */
export function downloadedBytes(page: Page): Promise<number> {
  return page.evaluate(() =>
    [
      ...performance.getEntriesByType("navigation"),
      ...performance.getEntriesByType("resource"),
    ].reduce(
      (sum, entry) => sum + (entry as PerformanceResourceTiming).transferSize,
      0,
    ),
  );
}
