import {
  type ChairUse as WeekOfUse,
  mondayOf,
  shiftDay,
} from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import OptionFilter from "../../components/buttons/OptionFilter";
import Figure from "../../components/cards/Figure";
import Columns from "../../components/layout/Columns";
import Pane from "../../components/layout/Pane";
import ClinicFilter from "../../components/planning/ClinicFilter";
import Loaded from "../../components/states/Loaded";
import Placeholder from "../../components/states/Placeholder";
import { useToday } from "../../provider/viewer";
import { useRead, useWholeList } from "../../services/api/reads";
import { downloadCsv } from "../../services/files/downloadCsv";
import { t } from "../../translations/i18n";
import UseChart from "./UseChart";

function total(
  weeks: WeekOfUse[],
  field: "offered" | "booked" | "waitlisted",
): number {
  return weeks.reduce((sum, week) => sum + week[field], 0);
}

export default function ChairUse(): ReactElement {
  const monday = mondayOf(useToday());
  const terms = useWholeList("listTerms").data ?? [];
  const [termId, setTermId] = useState("");
  const [clinicId, setClinicId] = useState<string>();
  const term = terms.find(({ id }) => id === termId);
  const query = {
    from: term?.startDate ?? shiftDay(monday, -28),
    to: term?.endDate ?? shiftDay(monday, 27),
    clinicId,
  };
  const report = useRead("getChairUse", { query }, { keepPrevious: true });
  const download = (): void =>
    downloadCsv("exportChairUse", { query }, `chair-use-${query.from}.csv`);

  return (
    <Pane
      title={t("Chair use")}
      footer={
        <ActionButton
          kind="outline"
          icon="download"
          label={t("Export CSV")}
          needsServer
          onPress={download}
        />
      }
    >
      <View className="flex-row flex-wrap gap-2">
        <OptionFilter
          name={t("Period")}
          value={termId}
          onChoose={setTermId}
          options={[
            { value: "", label: t("Eight weeks around now") },
            ...terms.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
        <ClinicFilter clinicId={clinicId} onChoose={setClinicId} />
      </View>
      <Loaded reading={report}>
        {({ items }) =>
          items.length === 0 ? (
            <Placeholder
              icon="chartBar"
              title={t("No sessions in this period")}
              text={t("Choose another period or clinic.")}
            />
          ) : (
            <>
              <View className="flex-row">
                <Figure value={total(items, "offered")} label={t("offered")} />
                <Figure value={total(items, "booked")} label={t("booked")} />
                <Figure
                  value={total(items, "waitlisted")}
                  label={t("waitlisted")}
                />
              </View>
              <Columns least={340}>
                {[...new Set(items.map((week) => week.clinicId))].map((id) => (
                  <UseChart
                    key={id}
                    weeks={items.filter((week) => week.clinicId === id)}
                  />
                ))}
              </Columns>
            </>
          )
        }
      </Loaded>
    </Pane>
  );
}
