import {
  IMPORT_COLUMNS,
  type ImportColumn,
  type ImportKind,
  type ImportReport,
  LIMITS,
} from "@chairtime/contract";
import { getDocumentAsync } from "expo-document-picker";
import { type ReactElement, useState } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import Pane from "../../components/layout/Pane";
import Callout from "../../components/states/Callout";
import NotAvailable from "../../components/states/NotAvailable";
import Words from "../../components/text/Words";
import { usePanes } from "../../routes/panes";
import type { ScreenProps } from "../../routes/screenMap";
import { announce, announceFailure } from "../../services/announcements";
import { useWrite } from "../../services/api/useWrite";
import { saveCsv } from "../../services/files/downloadCsv";
import type { PickedFile } from "../../services/files/pickedFile";
import { t } from "../../translations/i18n";
import ImportPreview from "./ImportPreview";

const ENDPOINTS = {
  procedures: "importProcedures",
  cases: "importCases",
  credit: "importCredit",
  people: "importPeople",
} as const;

function Importing({ kind }: { kind: ImportKind }): ReactElement {
  const { finish } = usePanes();
  const [preview, save] = [
    useWrite(ENDPOINTS[kind], { refreshes: false }),
    useWrite(ENDPOINTS[kind]),
  ];
  const [state, setState] = useState<{
    file?: PickedFile;
    report?: ImportReport;
    failure?: string;
  }>({});
  const { file, report, failure } = state;
  const columns: ImportColumn[] = Object.values(IMPORT_COLUMNS[kind]);
  const fail = (error: Error): void =>
    setState((before) => ({ ...before, failure: error.message }));

  async function choose(): Promise<void> {
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset) return;
    const picked = { uri: asset.uri, name: asset.name };
    setState({ file: picked });
    if ((asset.size ?? 0) > LIMITS.uploadBytes)
      throw new Error(t("This file is larger than 10 MB."));
    setState({
      file: picked,
      report: await preview.send({ query: { preview: "true" }, file: picked }),
    });
  }

  async function importRows(): Promise<void> {
    const { created, updated } = await save.send({
      query: { skipErrors: report?.errorCount ? "true" : "false" },
      file,
    });
    announce(
      t("Imported: {{created}} new, {{updated}} updated", { created, updated }),
    );
    finish();
  }

  const template = [
    columns.map(({ heading }) => heading),
    columns.map(({ example }) => example),
  ]
    .map((row) => `${row.join(",")}\r\n`)
    .join("");
  const headings = (needed: boolean): string =>
    columns
      .filter(({ required = false }) => required === needed)
      .map(({ heading }) => heading)
      .join(", ");
  const chooseButton = (
    <ActionButton
      kind={report ? "outline" : "main"}
      icon="fileUploadOutline"
      label={t("Choose a file")}
      needsServer
      busy={preview.pending}
      onPress={() => void choose().catch(fail)}
    />
  );
  const footer = !report ? (
    chooseButton
  ) : (
    <ActionButton
      label={
        report.errorCount > 0 ? t("Import, leaving those out") : t("Import")
      }
      reason={
        report.created + report.updated === 0
          ? t("This file has nothing new to import.")
          : undefined
      }
      needsServer
      busy={save.pending}
      onPress={() => void importRows().catch(fail)}
    />
  );

  return (
    <Pane title={t(`import.${kind}`)} subtitle={file?.name} footer={footer}>
      {failure ? <Callout kind="error" text={failure} /> : null}
      {report ? (
        <>
          {chooseButton}
          <ImportPreview report={report} />
        </>
      ) : (
        <>
          <Words>{t(`importHelp.${kind}`)}</Words>
          <RowGroup>
            <Row title={t("Columns needed")} subtitle={headings(true)} />
            <Row title={t("Other columns")} subtitle={headings(false)} />
            <Row
              icon="download"
              title={t("Template")}
              onPress={() =>
                void saveCsv(`${kind}-template.csv`, template).catch(
                  announceFailure,
                )
              }
            />
          </RowGroup>
          <Words size="small" tone="muted">
            {t(
              "CSV or .xlsx, up to 20,000 rows and 10 MB. Nothing is saved until you have seen the preview.",
            )}
          </Words>
        </>
      )}
    </Pane>
  );
}

export default function Import({
  params: { kind },
}: ScreenProps<"Import">): ReactElement {
  return Object.hasOwn(ENDPOINTS, kind) ? (
    <Importing kind={kind} />
  ) : (
    <Pane title={t("Import")}>
      <NotAvailable />
    </Pane>
  );
}
