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

/** Holds a list even where only one may be chosen. Tapping someone chosen lets go of them. */
export default function PeopleField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  role,
  multiple,
  formerToo,
  suggested = [],
  onChosen,
}: FieldProps<Values, Person[]> & {
  role: Role;
  multiple?: boolean;
  formerToo?: boolean;
  suggested?: (Person & { detail: string })[];
  onChosen?(): void;
}): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const chosen: Person[] = field.value;

  function pick({ id, fullName }: Person): void {
    const others = chosen.filter((person) => person.id !== id);
    field.onChange(
      others.length < chosen.length
        ? others
        : [...(multiple ? chosen : []), { id, fullName }],
    );
    onChosen?.();
    if (!multiple) setOpen(false);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        value={namesOf(chosen)}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PeopleSheet
          title={label}
          role={role}
          chosen={chosen}
          multiple={multiple}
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
