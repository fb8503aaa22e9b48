import type { ClassRow } from "@chairtime/contract";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";
import Words from "../../components/text/Words";
import { usePanes } from "../../routes/panes";
import { dots } from "../../services/wording";
import { t } from "../../translations/i18n";

const NAME_WIDTH = 170;
const CELL_WIDTH = 104;
const CELL = { flexGrow: 1, width: CELL_WIDTH };

function StudentRow({
  student,
  categories,
}: {
  student: ClassRow;
  categories: string[];
}): ReactElement {
  const { open } = usePanes();
  const {
    id,
    fullName,
    cohortYear,
    percent,
    competenciesPassed,
    approved,
    required,
  } = student;
  const tallies = approved.map((count, index) =>
    required[index] ? `${count}/${required[index]}` : String(count),
  );
  const overall = percent === null ? "–" : `${percent}%`;
  const spoken = dots(
    fullName,
    overall,
    t("{{competenciesPassed}} competencies passed", { competenciesPassed }),
    ...categories.map(
      (name, index) => `${name} ${tallies[index]?.replace("/", t(" of "))}`,
    ),
  );
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      onPress={() => open({ name: "StudentProgress", params: { id } })}
      className="min-h-14 flex-row items-center border-b border-line active:opacity-60"
    >
      <View className="py-1.5 pr-2" style={{ width: NAME_WIDTH }}>
        <Words size="strong" numberOfLines={2}>
          {fullName}
        </Words>
        {cohortYear !== null && (
          <Words size="tiny" tone="muted">
            {t("Class of {{year}}", { year: cohortYear })}
          </Words>
        )}
      </View>
      <Words size="heading" className="text-center" style={CELL}>
        {overall}
      </Words>
      <Words className="text-center" style={CELL}>
        {competenciesPassed}
      </Words>
      {tallies.map((tally, index) => {
        const share = Math.min(
          1,
          (approved[index] ?? 0) / (required[index] ?? 0),
        );
        return (
          <View key={index} className="gap-1 px-3" style={CELL}>
            <Words className="text-center">{tally}</Words>
            {Boolean(required[index]) && (
              <View className="h-1.5 overflow-hidden rounded-full bg-line">
                <View
                  className={`h-1.5 ${share === 1 ? "bg-done" : "bg-underWay"}`}
                  style={{ width: `${100 * share}%` }}
                />
              </View>
            )}
          </View>
        );
      })}
    </Pressable>
  );
}

export default function ClassTable({
  categories,
  students,
}: {
  categories: string[];
  students: ClassRow[];
}): ReactElement {
  const headings = [
    t("Required work done"),
    t("Competencies passed"),
    ...categories,
  ];
  return (
    <ScrollView horizontal contentContainerStyle={{ flexGrow: 1 }}>
      <View
        className="grow"
        style={{ width: NAME_WIDTH + CELL_WIDTH * headings.length }}
      >
        <View
          aria-hidden
          className="flex-row items-end border-b border-outline pb-1.5"
        >
          <Words size="tiny" tone="muted" style={{ width: NAME_WIDTH }}>
            {t("Furthest behind first")}
          </Words>
          {headings.map((heading, index) => (
            <Words
              key={index}
              size="tinyStrong"
              className="px-1 text-center"
              style={CELL}
            >
              {heading}
            </Words>
          ))}
        </View>
        <FlashList
          data={students}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <StudentRow student={item} categories={categories} />
          )}
        />
      </View>
    </ScrollView>
  );
}
