import type { Person, Role } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { namesOf } from "../../services/wording";
import PeopleSheet from "../dialogs/PeopleSheet";
import FieldFrame, { type FieldProps } from "./FieldFrame";
import PickerBox from "./PickerBox";
import { t } from "../../translations/i18n";
import Row from "../cards/Row";
import RowGroup from "../cards/RowGroup";

export function idsOf(people: Person[]): string[] {
  return people.map(({ id }) => id);
}

const NAMED = 4;

/** "Ana, Ben, Cy and 77 more" */
export function someNamesOf(people: Person[]): string {
  if (people.length <= NAMED) return namesOf(people);
  return t("{{names}} and {{others}} more", {
    names: namesOf(people.slice(0, NAMED - 1)),
    others: people.length - NAMED + 1,
  });
}

/** Holds a list even where only one may be chosen. Tapping someone chosen lets go of them, unless the field is `required`. */
export default function PeopleField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  role,
  multiple,
  required,
  formerToo,
  suggested = [],
  notes,
  onChosen,
}: FieldProps<Values, Person[]> & {
  role: Role;
  multiple?: boolean;
  /** For one person, who can be replaced but not left out. */
  required?: boolean;
  formerToo?: boolean;
  suggested?: (Person & { detail: string })[];
  notes?: Record<string, string>;
  onChosen?(): void;
}): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const chosen: Person[] = field.value;

  function pick({ id, fullName }: Person): void {
    const others = chosen.filter((person) => person.id !== id);
    field.onChange(
      others.length < chosen.length && !required
        ? others
        : [...(multiple ? chosen : []), { id, fullName }],
    );
    onChosen?.();
    if (!multiple) setOpen(false);
  }

  function pickAll(people: Person[], wanted: boolean): void {
    const ids = idsOf(people);
    field.onChange([
      ...chosen.filter(({ id }) => !ids.includes(id)),
      ...(wanted ? people.map(({ id, fullName }) => ({ id, fullName })) : []),
    ]);
    onChosen?.();
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        value={someNamesOf(chosen)}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PeopleSheet
          title={label}
          role={role}
          chosen={chosen}
          notes={notes}
          onPickAll={multiple ? pickAll : undefined}
          formerToo={formerToo}
          onPick={pick}
          onClose={() => setOpen(false)}
        >
          <RowGroup title={t("Suggested")}>
            {suggested.map((person) => (
              <Row
                key={person.id}
                title={person.fullName}
                subtitle={person.detail}
                onPress={() => pick(person)}
              />
            ))}
          </RowGroup>
        </PeopleSheet>
      )}
    </FieldFrame>
  );
}
