import { AxeBuilder } from "@axe-core/playwright";
import type { App } from "./app";

/** What breaks WCAG 2.1 AA on the screen, once it has its data and has stopped moving. */
export async function violationsIn(app: App): Promise<string[]> {
  await app.settled();
  const { violations } = await new AxeBuilder({ page: app.page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .slice(0, 3)
      .map(
        ({ html, failureSummary }) =>
          `${id}: ${failureSummary} ${html.slice(0, 300)}`,
      ),
  );
}
