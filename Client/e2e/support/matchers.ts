import type { Locator } from "playwright-core";
import { expect, type MatcherState, vi } from "vitest";

export const PATIENCE_MS = 20_000;

declare module "vitest" {
  interface Matchers {
    toBeVisible(): Promise<void>;
    toBeDisabled(): Promise<void>;
    toBeChecked(): Promise<void>;
    toHaveValue(value: string): Promise<void>;
  }
}

/** A matcher that waits for the screen to agree, with or without `not`. */
function eventually<Rest extends unknown[]>(
  state: string,
  holds: (locator: Locator, ...rest: Rest) => Promise<boolean>,
) {
  return async function (this: MatcherState, locator: Locator, ...rest: Rest) {
    const wanted = !this.isNot;
    const failure = await vi
      .waitUntil(async () => (await holds(locator, ...rest)) === wanted, {
        timeout: PATIENCE_MS,
        interval: 30,
      })
      .then(
        () => undefined,
        (error: Error) => error.message,
      );
    return {
      pass: failure ? !wanted : wanted,
      message: () =>
        `Expected ${locator} ${wanted ? "to" : "not to"} ${[state, ...rest].join(" ")}. ${failure}`,
    };
  };
}

expect.extend({
  toBeVisible: eventually("be visible", (locator) => locator.isVisible()),
  toBeDisabled: eventually("be disabled", (locator) => locator.isDisabled()),
  toBeChecked: eventually("be checked", (locator) => locator.isChecked()),
  toHaveValue: eventually(
    "hold",
    async (locator, value: string) => (await locator.inputValue()) === value,
  ),
});
