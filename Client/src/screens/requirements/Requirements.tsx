import type { Requirement } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import Pane from "../../components/layout/Pane";
import Loaded from "../../components/states/Loaded";
import Placeholder from "../../components/states/Placeholder";
import Words from "../../components/text/Words";
import { useWholeList } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import RequirementSheet from "./RequirementSheet";

export default function Requirements(): ReactElement {
  const requirements = useWholeList("listRequirements");
  const [editing, setEditing] = useState<string>();
  const years = (items: Requirement[]): number[] =>
    [...new Set(items.map(({ cohortYear }) => cohortYear ?? 0))].sort();
  return (
    <Pane
      title={t("Requirements")}
      subtitle={t("Approved procedures needed to graduate.")}
      footer={
        <ActionButton
          icon="plus"
          label={t("New requirement")}
          onPress={() => setEditing("new")}
        />
      }
    >
      <Loaded reading={requirements}>
        {(items) =>
          items.length === 0 ? (
            <Placeholder
              icon="chartBoxOutline"
              title={t("No requirements yet")}
              text={t(
                "Set a count for each category, and students see their progress toward it.",
              )}
            />
          ) : (
            years(items).map((year) => (
              <RowGroup
                key={year}
                title={
                  year
                    ? t("Instead, for the class of {{year}}", { year })
                    : t("Every class")
                }
              >
                {items
                  .filter(({ cohortYear }) => (cohortYear ?? 0) === year)
                  .map(({ id, category, requiredCount }) => (
                    <Row
                      key={id}
                      title={category}
                      trailing={
                        <Words size="strong">
                          {requiredCount || t("No requirement")}
                        </Words>
                      }
                      onPress={() => setEditing(id)}
                    />
                  ))}
              </RowGroup>
            ))
          )
        }
      </Loaded>
      {editing ? (
        <RequirementSheet
          requirement={requirements.data?.find(({ id }) => id === editing)}
          onClose={() => setEditing(undefined)}
        />
      ) : null}
    </Pane>
  );
}
