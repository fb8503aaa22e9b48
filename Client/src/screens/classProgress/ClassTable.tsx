import type { ClassRow } from "@chairtime/contract";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { Pressable, ScrollView, useWindowDimensions, View } from "react-native";
import Words from "../../components/text/Words";
import { usePanes } from "../../routes/panes";
import { dots } from "../../services/wording";
import { t } from "../../translations/i18n";

const CATEGORIES_FROM = 600;
const NAME_WIDTH = 170;
const CELL_WIDTH = 104;
const LAYOUTS = {
  wide: {
    name: { width: NAME_WIDTH },
    cell: { flexGrow: 1, width: CELL_WIDTH },
  },
  phone: { name: { flex: 1 }, cell: { width: 96 } },
};

function StudentRow({
  student,
  categories,
  layout,
}: {
  layout: keyof typeof LAYOUTS;
  student: ClassRow;
  categories: string[];
}): ReactElement {
  const { open } = usePanes();
  const { name: nameStyle, cell } = LAYOUTS[layout];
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
      <View className="py-1.5 pr-2" style={nameStyle}>
        <Words size="strong" numberOfLines={2}>
          {fullName}
        </Words>
        {cohortYear !== null && (
          <Words size="tiny" tone="muted">
            {t("Class of {{year}}", { year: cohortYear })}
          </Words>
        )}
      </View>
      <Words size="heading" className="text-center" style={cell}>
        {overall}
      </Words>
      <Words className="text-center" style={cell}>
        {competenciesPassed}
      </Words>
      {layout === "wide" &&
        tallies.map((tally, index) => {
          const share = Math.min(
            1,
            (approved[index] ?? 0) / (required[index] ?? 0),
          );
          return (
            <View key={index} className="gap-1 px-3" style={cell}>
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

/** A phone shows the totals, and a tap on a student the categories. */
export default function ClassTable({
  categories,
  students,
}: {
  categories: string[];
  students: ClassRow[];
}): ReactElement {
  const layout =
    useWindowDimensions().width < CATEGORIES_FROM ? "phone" : "wide";
  const { name, cell } = LAYOUTS[layout];
  const headings = [
    t("Required work done"),
    t("Competencies passed"),
    ...(layout === "wide" ? categories : []),
  ];
  return (
    <ScrollView horizontal contentContainerStyle={{ flexGrow: 1 }}>
      <View
        className="grow"
        style={{
          width:
            layout === "wide" ? NAME_WIDTH + CELL_WIDTH * headings.length : 0,
        }}
      >
        <View
          aria-hidden
          className="flex-row items-end border-b border-outline pb-1.5"
        >
          <Words size="tiny" tone="muted" style={name}>
            {t("Furthest behind first")}
          </Words>
          {headings.map((heading, index) => (
            <Words
              key={index}
              size="tinyStrong"
              className="px-1 text-center"
              style={cell}
            >
              {heading}
            </Words>
          ))}
        </View>
        <FlashList
          data={students}
          extraData={layout}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <StudentRow
              student={item}
              categories={categories}
              layout={layout}
            />
          )}
        />
      </View>
    </ScrollView>
  );
}
