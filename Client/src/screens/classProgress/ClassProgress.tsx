import { type ReactElement, useState } from "react";
import { View } from "react-native";
import ServerIconAction from "../../components/buttons/ServerIconAction";
import SearchBox from "../../components/forms/SearchBox";
import Page from "../../components/layout/Page";
import Pane from "../../components/layout/Pane";
import ClassFilter from "../../components/planning/ClassFilter";
import Loaded from "../../components/states/Loaded";
import Placeholder from "../../components/states/Placeholder";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import { useRead } from "../../services/api/reads";
import { downloadCsv } from "../../services/files/downloadCsv";
import { t } from "../../translations/i18n";
import ClassTable from "./ClassTable";

/** A tab where there is room for one, and a screen under More where not. */
export default function ClassProgress(): ReactElement {
  const [{ role }, { side, open }] = [useViewer(), usePanes()];
  const Frame = side === "list" ? Page : Pane;
  const [typed, setTyped] = useState("");
  const [cohortYear, setCohortYear] = useState<number>();
  const query = { cohortYear };
  const grid = useRead("getClassGrid", { query }, { keepPrevious: true });
  return (
    <Frame
      fixed
      title={t("Students")}
      actions={
        <ServerIconAction
          icon="download"
          label={t("Export CSV")}
          onPress={() =>
            downloadCsv("exportClassGrid", { query }, "class-progress.csv")
          }
        />
      }
    >
      <View className="flex-row flex-wrap gap-2">
        <View className="min-w-[200px] flex-1">
          <SearchBox
            label={t("Search by name")}
            value={typed}
            onChange={setTyped}
          />
        </View>
        <ClassFilter
          year={cohortYear}
          years={grid.data?.cohortYears ?? []}
          onChoose={setCohortYear}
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
              action={
                !typed &&
                role === "admin" && {
                  label: t("Invite students"),
                  onPress: () => open({ name: "People" }),
                }
              }
            />
          );
        }}
      </Loaded>
    </Frame>
  );
}
