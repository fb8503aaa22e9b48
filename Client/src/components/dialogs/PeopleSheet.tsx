import { LIMITS, type Person, type Role, type User } from "@chairtime/contract";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { usePeopleSearch } from "../../services/offline/usePeopleSearch";
import { useDebounced } from "../../services/useDebounced";
import { dots, personDetail } from "../../services/wording";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import Row from "../cards/Row";
import RowGroup from "../cards/RowGroup";
import SearchBox from "../forms/SearchBox";
import ClassFilter from "../planning/ClassFilter";
import Loaded from "../states/Loaded";
import Words from "../text/Words";
import Sheet from "./Sheet";

const SHOWN = 40;

interface Props {
  title: string;
  role?: Role;
  chosen: Person[];
  /** Also lists people who were deactivated. */
  formerToo?: boolean;
  /** What to know about someone before choosing them, by id. */
  notes?: Record<string, string>;
  onPick(person: Person): void;
  /** Given where several people may be chosen. */
  onPickAll?(people: Person[], wanted: boolean): void;
  onClose(): void;
  /** Shortcuts above the search's results. */
  children?: ReactNode;
}

export default function PeopleSheet({
  title,
  role,
  chosen,
  formerToo,
  notes,
  onPick,
  onPickAll,
  onClose,
  children,
}: Props): ReactElement {
  const [typed, setTyped] = useState("");
  const [cohortYear, setCohortYear] = useState<number>();
  const multiple = Boolean(onPickAll);
  const people = usePeopleSearch({
    q: useDebounced(typed),
    role,
    active: formerToo ? undefined : "true",
    cohortYear,
    limit: cohortYear ? LIMITS.pageSize : SHOWN,
  });
  const isChosen = ({ id }: Person): boolean =>
    chosen.some((person) => person.id === id);
  const narrowed = Boolean(typed || cohortYear);
  const detailOf = (person: User): string =>
    dots(
      notes?.[person.id] ??
        dots(personDetail(person), !person.active && t("deactivated")),
      person.active && person.invitationPending && t("has not joined yet"),
    );
  const row = (person: Person, detail?: string): ReactElement => (
    <Row
      key={person.id}
      title={person.fullName}
      subtitle={detail}
      choice={{
        role: multiple ? "checkbox" : "radio",
        checked: isChosen(person),
      }}
      onPress={() => onPick(person)}
    />
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      header={
        <View className="flex-row flex-wrap gap-2">
          <View className="min-w-[200px] flex-1">
            <SearchBox
              label={t("Search by name")}
              value={typed}
              onChange={setTyped}
            />
          </View>
          {role === "student" && (
            <ClassFilter year={cohortYear} onChoose={setCohortYear} />
          )}
        </View>
      }
      footer={
        multiple && (
          <View className="flex-row items-center justify-between gap-3">
            <Words aria-live="polite" tone="muted">
              {t("{{total}} chosen", { total: chosen.length })}
            </Words>
            <ActionButton label={t("Done")} onPress={onClose} />
          </View>
        )
      }
    >
      {!narrowed && children}
      <Loaded reading={people}>
        {({ items, nextCursor }) => (
          <>
            <RowGroup>
              {onPickAll &&
                role === "student" &&
                items.length > 1 &&
                !nextCursor && (
                  <Row
                    title={t("Select all {{total}}", { total: items.length })}
                    choice={{
                      role: "checkbox",
                      checked: items.every(isChosen),
                    }}
                    onPress={() => onPickAll(items, !items.every(isChosen))}
                  />
                )}
              {/* Someone chosen earlier may be past the first page or no longer active, and must still be removable. */}
              {chosen
                .filter(
                  ({ id }) =>
                    multiple &&
                    !narrowed &&
                    !items.some((item) => item.id === id),
                )
                .map((person) => row(person))}
              {items
                .filter((person) => person.role !== "admin")
                .map((person) => row(person, detailOf(person)))}
            </RowGroup>
            {items.length === 0 && (
              <Words tone="muted">
                {narrowed
                  ? t("Nobody matches.")
                  : t(
                      "There is nobody to choose yet. Administrators invite people under Planning, People.",
                    )}
              </Words>
            )}
            {nextCursor ? (
              <Words tone="muted">
                {role === "student" && !cohortYear
                  ? t("Type a name, or choose a class, to find others.")
                  : t("Type a name to find others.")}
              </Words>
            ) : null}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
