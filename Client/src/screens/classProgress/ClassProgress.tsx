import { type ReactElement, useState } from "react";
import { View } from "react-native";
import IconAction from "../../components/buttons/IconAction";
import OptionFilter from "../../components/buttons/OptionFilter";
import SearchBox from "../../components/forms/SearchBox";
import Page from "../../components/layout/Page";
import Pane from "../../components/layout/Pane";
import Loaded from "../../components/states/Loaded";
import Placeholder from "../../components/states/Placeholder";
import { usePanes } from "../../routes/panes";
import { useRead } from "../../services/api/reads";
import { downloadCsv } from "../../services/files/downloadCsv";
import { t } from "../../translations/i18n";
import ClassTable from "./ClassTable";

/** A tab where there is room for one, and a screen under More where not. */
export default function ClassProgress(): ReactElement {
  const Frame = usePanes().side === "list" ? Page : Pane;
  const [typed, setTyped] = useState("");
  const [year, setYear] = useState("");
  const query = { cohortYear: Number(year) || undefined };
  const grid = useRead("getClassGrid", { query }, { keepPrevious: true });
  const years = (grid.data?.cohortYears ?? []).map((each) => ({
    value: String(each),
    label: t("Class of {{year}}", { year: each }),
  }));
  return (
    <Frame
      fixed
      title={t("Students")}
      actions={
        <IconAction
          icon="download"
          label={t("Export CSV")}
          onPress={() =>
            downloadCsv("exportClassGrid", { query }, "class-progress.csv")
          }
        />
      }
    >
      <View className="flex-row gap-2">
        <View className="flex-1">
          <SearchBox
            label={t("Search by name")}
            value={typed}
            onChange={setTyped}
          />
        </View>
        <OptionFilter
          name={t("Class")}
          options={[{ value: "", label: t("All classes") }, ...years]}
          value={year}
          onChoose={setYear}
        />
      </View>
      <Loaded reading={grid}>
        {({ categories, items }) => {
          const students = items.filter(({ fullName }) =>
            fullName.toLowerCase().includes(typed.trim().toLowerCase()),
          );
          return students.length > 0 ? (
            <ClassTable categories={categories} students={students} />
          ) : (
            <Placeholder
              icon="accountGroupOutline"
              title={typed ? t("Nobody has that name.") : t("No students yet")}
            />
          );
        }}
      </Loaded>
    </Frame>
  );
}
