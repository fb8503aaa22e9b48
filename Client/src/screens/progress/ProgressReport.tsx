import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Figure from "../../components/cards/Figure";
import Panel from "../../components/cards/Panel";
import RowGroup from "../../components/cards/RowGroup";
import EntryRow from "../../components/entries/EntryRow";
import Columns from "../../components/layout/Columns";
import CompetencyChart from "../../components/progress/CompetencyChart";
import Loaded from "../../components/states/Loaded";
import { useRead } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import ActionButton from "../../components/buttons/ActionButton";
import { downloadCsv } from "../../services/files/downloadCsv";

const RECENT_ENTRIES = 10;

export default function ProgressReport({
  studentId,
  portfolio,
}: {
  studentId: string;
  /** Follows the competency chart. */
  portfolio?: ReactNode;
}): ReactElement {
  const progress = useRead("getProgress", { id: studentId });
  const recent =
    useRead("listEntries", { query: { studentId, limit: RECENT_ENTRIES } }).data
      ?.items ?? [];
  return (
    <Loaded reading={progress}>
      {({ items }) => {
        const required = items.filter(({ percent }) => percent !== null);
        return (
          <Columns least={340}>
            <>
              <Panel>
                <View className="flex-row">
                  <Figure
                    value={items.reduce(
                      (sum, item) => sum + item.approvedCount,
                      0,
                    )}
                    label={t("approved")}
                  />
                  <Figure
                    value={required.reduce(
                      (sum, item) =>
                        sum +
                        Math.max(0, item.requiredCount - item.approvedCount),
                      0,
                    )}
                    label={t("to go")}
                  />
                  <Figure
                    value={`${required.filter(({ percent }) => percent === 100).length}/${required.length}`}
                    label={t("categories met")}
                  />
                </View>
              </Panel>
              <CompetencyChart studentId={studentId} items={items} />
              <ActionButton
                kind="outline"
                icon="download"
                label={t("Export the procedure log")}
                needsServer
                onPress={() =>
                  downloadCsv(
                    "exportProcedureLog",
                    { id: studentId },
                    "procedure-log.csv",
                  )
                }
              />
            </>
            {(portfolio || recent.length > 0) && (
              <>
                {portfolio}
                <RowGroup title={t("Latest entries")}>
                  {recent.map((entry) => (
                    <EntryRow key={entry.id} entry={entry} />
                  ))}
                </RowGroup>
              </>
            )}
          </Columns>
        );
      }}
    </Loaded>
  );
}
