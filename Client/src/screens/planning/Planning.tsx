import type { ReactElement } from "react";
import LinkRow from "../../components/cards/LinkRow";
import RowGroup from "../../components/cards/RowGroup";
import Page from "../../components/layout/Page";
import { t } from "../../translations/i18n";

export default function Planning(): ReactElement {
  return (
    <Page title={t("Planning")}>
      <RowGroup title={t("Build a term")}>
        <LinkRow
          icon="calendarRangeOutline"
          title={t("Terms")}
          to={{ name: "Terms" }}
        />
        <LinkRow
          icon="calendarRemoveOutline"
          title={t("Closures")}
          to={{ name: "Closures" }}
        />
        <LinkRow
          icon="calendarMultiple"
          title={t("Add weekly sessions")}
          to={{ name: "BuildTerm" }}
        />
        <LinkRow
          icon="sync"
          title={t("Rotations")}
          to={{ name: "Rotations" }}
        />
      </RowGroup>
      <RowGroup title={t("When plans change")}>
        <LinkRow
          icon="accountSwitchOutline"
          title={t("Swap a preceptor")}
          to={{ name: "SwapPreceptor" }}
        />
        <LinkRow
          icon="airplane"
          title={t("Time away")}
          to={{ name: "TimeAway" }}
        />
      </RowGroup>
      <RowGroup title={t("School")}>
        <LinkRow
          icon="hospitalBuilding"
          title={t("Clinics")}
          to={{ name: "Clinics" }}
        />
        <LinkRow
          icon="accountGroupOutline"
          title={t("People")}
          to={{ name: "People" }}
        />
        <LinkRow
          icon="accountOffOutline"
          title={t("Deletion requests")}
          to={{ name: "DeletionRequests" }}
        />
        <LinkRow
          icon="cogOutline"
          title={t("School settings")}
          to={{ name: "SchoolSettings" }}
        />
      </RowGroup>
      <RowGroup title={t("Curriculum")}>
        <LinkRow
          icon="clipboardTextOutline"
          title={t("Evaluation forms")}
          to={{ name: "EvaluationForms" }}
        />
        <LinkRow
          icon="chartBoxOutline"
          title={t("Requirements")}
          to={{ name: "Requirements" }}
        />
        <LinkRow
          icon="formatListChecks"
          title={t("Procedure list")}
          to={{ name: "Procedures" }}
        />
        <LinkRow
          icon="fileUploadOutline"
          title={t("import.credit")}
          to={{ name: "Import", params: { kind: "credit" } }}
        />
      </RowGroup>
      <RowGroup title={t("Reports")}>
        {" "}
        <LinkRow
          icon="chartBar"
          title={t("Chair use")}
          to={{ name: "ChairUse" }}
        />
        <LinkRow
          icon="printerOutline"
          title={t("Day sheet")}
          to={{ name: "DaySheet" }}
        />
      </RowGroup>
    </Page>
  );
}
