import { type ReactElement, useState } from "react";
import FilterButton from "../../components/buttons/FilterButton";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import PeopleSheet from "../../components/dialogs/PeopleSheet";
import { useViewer } from "../../provider/viewer";
import { useRead } from "../../services/api/reads";
import { ALL } from "../../services/scheduleFilters";
import { t } from "../../translations/i18n";

export default function PersonFilter({
  personId,
  onChoose,
}: {
  personId?: string;
  onChoose(person: string): void;
}): ReactElement {
  const { user, role } = useViewer();
  const [open, setOpen] = useState(false);
  const isMe = personId === user.id;
  const other = useRead(
    "getUser",
    { id: personId ?? "" },
    { enabled: Boolean(personId) && !isMe },
  ).data;
  const choose = (person: string): void => {
    setOpen(false);
    onChoose(person);
  };
  return (
    <>
      <FilterButton
        name={t("Person")}
        value={
          isMe
            ? t("My week")
            : personId
              ? (other?.fullName ?? "…")
              : t("Everyone")
        }
        onPress={() => setOpen(true)}
      />
      {open && (
        <PeopleSheet
          title={t("Person")}
          role={role === "student" ? "preceptor" : undefined}
          chosen={other ? [other] : []}
          onPick={({ id }) => choose(id)}
          onClose={() => setOpen(false)}
        >
          <RowGroup>
            <Row
              title={t("Everyone")}
              choice={{ role: "radio", checked: !personId }}
              onPress={() => choose(ALL)}
            />
            {role !== "admin" && (
              <Row
                title={t("My week")}
                choice={{ role: "radio", checked: isMe }}
                onPress={() => choose(user.id)}
              />
            )}
          </RowGroup>
        </PeopleSheet>
      )}
    </>
  );
}
