import {
  describeSite,
  PERMANENT_TEETH,
  type PlanStep,
  PRIMARY_TEETH,
} from "@chairtime/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { t } from "../../translations/i18n";
import Words from "../text/Words";
import Dentition from "./Dentition";
import Tooth from "./Tooth";

/** Primary teeth are drawn only where the plan has work on one. */
export default function ToothChart({
  steps: all,
}: {
  steps: PlanStep[];
}): ReactElement {
  const steps = all.filter(({ state, site }) => state === "planned" && site);
  const spoken = steps.map(
    ({ site, description, done }) =>
      `${describeSite(site ?? "")}: ${description}, ${done ? t("done") : t("planned")}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t("Tooth chart. {{work}}", {
        work: spoken.join(". ") || t("No work on a tooth is planned"),
      })}
      className="gap-1"
    >
      <Dentition teeth={PERMANENT_TEETH} steps={steps} />
      {steps.some(({ site }) => /^[A-T]S?( |$)/.test(site ?? "")) && (
        <View className="w-[62.5%] self-center">
          <Dentition teeth={PRIMARY_TEETH} steps={steps} />
        </View>
      )}
      <View className="flex-row items-center justify-end gap-1.5">
        <Tooth
          size={16}
          marks={{
            faces: {
              centre: "planned",
              top: "planned",
              left: "planned",
              right: "planned",
              bottom: "planned",
            },
          }}
        />
        <Words size="tiny" tone="muted" className="mr-2">
          {t("planned")}
        </Words>
        <Tooth
          size={16}
          marks={{
            faces: {
              centre: "done",
              top: "done",
              left: "done",
              right: "done",
              bottom: "done",
            },
          }}
        />
        <Words size="tiny" tone="muted">
          {t("done")}
        </Words>
      </View>
    </View>
  );
}
