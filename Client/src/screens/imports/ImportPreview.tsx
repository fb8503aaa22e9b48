import type { ImportReport } from "@chairtime/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import Figure from "../../components/cards/Figure";
import Panel from "../../components/cards/Panel";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import Columns from "../../components/layout/Columns";
import Callout from "../../components/states/Callout";
import { t } from "../../translations/i18n";

export default function ImportPreview({
  report: {
    created,
    updated,
    unchanged,
    errorCount,
    errors,
    sample,
    ignoredColumns,
  },
}: {
  report: ImportReport;
}): ReactElement {
  return (
    <>
      <Panel>
        <Columns least={150}>
          <View className="flex-row">
            <Figure value={created} label={t("new")} />
            <Figure value={updated} label={t("updated")} />
          </View>
          <View className="flex-row">
            <Figure value={unchanged} label={t("already there")} />
            <Figure
              value={errorCount}
              label={t("errors", { count: errorCount })}
            />
          </View>
        </Columns>
      </Panel>
      {ignoredColumns.length > 0 && (
        <Callout
          kind="warning"
          text={t("These columns are not used: {{columns}}.", {
            columns: ignoredColumns.join(", "),
          })}
        />
      )}
      <RowGroup
        title={t("Fix these and choose the file again, or leave them out")}
        aside={
          errorCount > errors.length
            ? t("first {{shown}}", { shown: errors.length })
            : undefined
        }
      >
        {errors.map(({ line, column, value, message }, index) => (
          <Row
            key={index}
            icon="alertCircleOutline"
            title={t("Line {{line}}, {{column}}", { line, column })}
            subtitle={value ? `“${value}”: ${message}` : message}
          />
        ))}
      </RowGroup>
      <RowGroup title={t("The first records, as they were read")}>
        {sample.map((record, index) => (
          <Row
            key={index}
            title={record.split("\n")[0] ?? ""}
            subtitle={record.split("\n")[1]}
          />
        ))}
      </RowGroup>
    </>
  );
}
