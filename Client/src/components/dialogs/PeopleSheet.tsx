import type { Person, Role } from "@chairtime/contract";
import { type ReactElement, type ReactNode, useState } from "react";
import { useRead } from "../../services/api/reads";
import { useDebounced } from "../../services/useDebounced";
import { dots, personDetail } from "../../services/wording";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import Row from "../cards/Row";
import RowGroup from "../cards/RowGroup";
import SearchBox from "../forms/SearchBox";
import Loaded from "../states/Loaded";
import Words from "../text/Words";
import Sheet from "./Sheet";

const SHOWN = 40;

interface Props {
  title: string;
  role?: Role;
  chosen: Person[];
  multiple?: boolean;
  /** Also lists people who were deactivated. */
  formerToo?: boolean;
  onPick(person: Person): void;
  onClose(): void;
  /** Shortcuts above the search's results. */
  children?: ReactNode;
}

export default function PeopleSheet({
  title,
  role,
  chosen,
  multiple,
  formerToo,
  onPick,
  onClose,
  children,
}: Props): ReactElement {
  const [typed, setTyped] = useState("");
  const people = useRead(
    "listUsers",
    {
      query: {
        q: useDebounced(typed),
        role,
        active: formerToo ? undefined : "true",
        limit: SHOWN,
      },
    },
    { keepPrevious: true },
  );
  const row = (person: Person, detail?: string): ReactElement => (
    <Row
      key={person.id}
      title={person.fullName}
      subtitle={detail}
      choice={{
        role: multiple ? "checkbox" : "radio",
        checked: chosen.some(({ id }) => id === person.id),
      }}
      onPress={() => onPick(person)}
    />
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      header={
        <SearchBox
          label={t("Search by name")}
          value={typed}
          onChange={setTyped}
        />
      }
      footer={multiple && <ActionButton label={t("Done")} onPress={onClose} />}
    >
      {!typed && children}
      <Loaded reading={people}>
        {({ items, nextCursor }) => (
          <>
            <RowGroup>
              {/* Someone chosen earlier may be past the first page or no longer active, and must still be removable. */}
              {chosen
                .filter(
                  ({ id }) =>
                    multiple && !typed && !items.some((item) => item.id === id),
                )
                .map((person) => row(person))}
              {items
                .filter((person) => person.role !== "admin")
                .map((person) =>
                  row(
                    person,
                    dots(
                      personDetail(person),
                      !person.active && t("deactivated"),
                    ),
                  ),
                )}
            </RowGroup>
            {items.length === 0 && (
              <Words tone="muted">{t("Nobody has that name.")}</Words>
            )}
            {nextCursor ? (
              <Words tone="muted">{t("Type a name to find others.")}</Words>
            ) : null}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
