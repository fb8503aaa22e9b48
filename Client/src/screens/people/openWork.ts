import type { ReplyOf } from "@chairtime/contract";
import { t } from "../../translations/i18n";

export type OpenWork = ReplyOf<"getCommitments">;

/** What needs a new owner once this person is gone, if anything does. */
export function describeOpenWork({
  ownCases,
  supervisedCases,
  sessions,
}: OpenWork): string | undefined {
  const cases = ownCases.count + supervisedCases.count;
  const parts = [
    cases > 0 && t("cases", { count: cases }),
    sessions.count > 0 && t("sessions", { count: sessions.count }),
  ].filter(Boolean);
  return parts.length > 0
    ? t("In need of a new owner: {{work}}.", { work: parts.join(", ") })
    : undefined;
}
