import type { Criterion } from "@chairtime/contract";
import { t } from "../translations/i18n";

export function scoreName(scale: Criterion["scale"], score: number): string {
  if (scale === "five_point") return String(score);
  return score === 1 ? t("Pass") : t("Fail");
}
