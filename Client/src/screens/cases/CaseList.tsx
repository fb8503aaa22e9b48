import { CASE_STATUSES, type CaseStatus } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import OptionFilter from "../../components/buttons/OptionFilter";
import PagedRows from "../../components/cards/PagedRows";
import SearchBox from "../../components/forms/SearchBox";
import Page from "../../components/layout/Page";
import Placeholder from "../../components/states/Placeholder";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import { usePagedList } from "../../services/api/reads";
import { useDebounced } from "../../services/useDebounced";
import { t } from "../../translations/i18n";
import CaseRow from "./CaseRow";

type StateFilter = CaseStatus | "active" | "all";

const STATES = (["all", "active", ...CASE_STATUSES] as const).map((value) => ({
  value,
  label: t(`status.${value}`),
}));

export default function CaseList(): ReactElement {
  const [{ role }, { open }] = [useViewer(), usePanes()];
  const [typed, setTyped] = useState("");
  const [state, setState] = useState<StateFilter>("all");
  const cases = usePagedList("listCases", {
    q: useDebounced(typed),
    status: state === "all" ? undefined : state,
  });
  const create = (): void => open({ name: "NewCase" });

  const empty =
    typed || state !== "all" ? (
      <Placeholder
        icon="magnify"
        title={t("No case matches")}
        text={t("Try another code or state.")}
      />
    ) : (
      <Placeholder
        icon="toothOutline"
        title={t("No cases yet")}
        text={
          role === "admin"
            ? undefined
            : t("Cases appear here once an administrator assigns them.")
        }
        action={
          role === "admin" && { label: t("Create first case"), onPress: create }
        }
      />
    );

  return (
    <Page
      fixed
      title={t("Cases")}
      actions={
        role === "admin" && (
          <ActionButton
            icon="plus"
            label={t("Case")}
            spokenLabel={t("New case")}
            onPress={create}
          />
        )
      }
    >
      <SearchBox
        label={t("Search by case code")}
        value={typed}
        onChange={setTyped}
      />
      <View className="flex-row">
        <OptionFilter<StateFilter>
          name={t("State")}
          options={STATES}
          value={state}
          onChoose={setState}
        />
      </View>
      <PagedRows
        reading={cases}
        row={(summary) => <CaseRow summary={summary} />}
        empty={empty}
      />
    </Page>
  );
}
