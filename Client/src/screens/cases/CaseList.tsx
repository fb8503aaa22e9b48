import {
  ATTENTIONS,
  CASE_STATUSES,
  type CaseFilters,
} from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import ActionMenu from "../../components/buttons/ActionMenu";
import FilterButton from "../../components/buttons/FilterButton";
import OptionFilter from "../../components/buttons/OptionFilter";
import PagedRows from "../../components/cards/PagedRows";
import SearchBox from "../../components/forms/SearchBox";
import Page from "../../components/layout/Page";
import Placeholder from "../../components/states/Placeholder";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import { usePagedList } from "../../services/api/reads";
import { downloadCsv } from "../../services/files/downloadCsv";
import { useDebounced } from "../../services/useDebounced";
import { t } from "../../translations/i18n";
import CaseRow from "./CaseRow";
import MoreFilters, { NO_MORE_FILTERS } from "./MoreFilters";

const STATES = [
  { value: "" as const, label: t("status.all") },
  ...(["active", ...CASE_STATUSES] as const).map((value) => ({
    value,
    label: t(`status.${value}`),
  })),
];
const NEEDS = [
  { value: "" as const, label: t("All cases") },
  ...ATTENTIONS.map((value) => ({ value, label: t(`attention.${value}`) })),
];

export default function CaseList(): ReactElement {
  const [{ role }, { open }] = [useViewer(), usePanes()];
  const [typed, setTyped] = useState("");
  const [status, setStatus] = useState<(typeof STATES)[number]["value"]>("");
  const [attention, setAttention] =
    useState<(typeof NEEDS)[number]["value"]>("");
  const [more, setMore] = useState(NO_MORE_FILTERS);
  const [choosing, setChoosing] = useState(false);

  const narrower = {
    discipline: more.discipline || undefined,
    studentId: more.student[0]?.id,
    preceptorId: more.preceptor[0]?.id,
  };
  const query: CaseFilters = {
    q: useDebounced(typed).trim() || undefined,
    status: status || undefined,
    attention: attention || undefined,
    ...narrower,
  };
  const cases = usePagedList("listCases", query);
  const moreCount = Object.values(narrower).filter(Boolean).length;
  const isAdmin = role === "admin";
  const create = (): void => open({ name: "NewCase" });

  function clear(): void {
    setTyped("");
    setStatus("");
    setAttention("");
    setMore(NO_MORE_FILTERS);
  }

  const empty = Object.values(query).some(Boolean) ? (
    <Placeholder
      icon="magnify"
      title={t("No case matches")}
      action={{ label: t("Clear the filters"), onPress: clear }}
    />
  ) : (
    <Placeholder
      icon="toothOutline"
      title={t("No cases yet")}
      text={
        isAdmin
          ? undefined
          : t("Cases appear here once an administrator assigns them.")
      }
      action={isAdmin && { label: t("Create first case"), onPress: create }}
    />
  );
  const actions = (
    <>
      {isAdmin && (
        <ActionButton
          icon="plus"
          label={t("Case")}
          spokenLabel={t("New case")}
          onPress={create}
        />
      )}
      <ActionMenu
        title={t("List actions")}
        items={[
          {
            icon: "download",
            label: t("Export this list"),
            needsServer: true,
            onPress: () => downloadCsv("exportCases", { query }, "cases.csv"),
          },
          isAdmin && {
            icon: "fileUploadOutline",
            label: t("Import cases"),
            onPress: () => open({ name: "Import", params: { kind: "cases" } }),
          },
          isAdmin && {
            icon: "accountSwitchOutline",
            label: t("Hand over a student's cases"),
            onPress: () => open({ name: "Handover" }),
          },
        ]}
      />
    </>
  );

  return (
    <Page fixed title={t("Cases")} actions={actions}>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <SearchBox
            label={t("Search by case code")}
            value={typed}
            onChange={setTyped}
          />
        </View>
        <FilterButton
          name={t("More filters")}
          icon="filterVariant"
          value={moreCount > 0 ? String(moreCount) : ""}
          onPress={() => setChoosing(true)}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <OptionFilter
          name={t("State")}
          options={STATES}
          value={status}
          onChoose={(value) => setStatus(value)}
        />
        <OptionFilter
          name={t("Needs attention")}
          options={NEEDS}
          value={attention}
          onChoose={(value) => setAttention(value)}
        />
      </View>
      <PagedRows
        reading={cases}
        row={(summary) => <CaseRow summary={summary} />}
        empty={empty}
      />
      {choosing && (
        <MoreFilters
          values={more}
          onApply={setMore}
          onClose={() => setChoosing(false)}
        />
      )}
    </Page>
  );
}
