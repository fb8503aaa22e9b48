import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { t } from "../../translations/i18n";
import IconAction from "../buttons/IconAction";
import OptionSheet from "../dialogs/OptionSheet";
import type { FieldProps } from "../forms/FieldFrame";
import TextField from "../forms/TextField";

/** One of the names in use, or a new one, which `ifNew` points out so that a slip does not split a list. */
export default function ListedField<Values extends FieldValues>({
  listed,
  ifNew,
  ...props
}: FieldProps<Values, string> & {
  listed: string[];
  ifNew?: string;
}): ReactElement {
  const { field } = useController(props);
  const [open, setOpen] = useState(false);
  const typed: string = field.value;
  const known = listed.find(
    (name) => name.toLowerCase() === typed.trim().toLowerCase(),
  );
  return (
    <>
      <TextField
        {...props}
        hint={typed.trim() && !known ? ifNew : undefined}
        tidy={() => known ?? typed}
        after={
          listed.length > 0 && (
            <IconAction
              icon="menuDown"
              label={t("Choose from the list")}
              onPress={() => setOpen(true)}
            />
          )
        }
      />
      {open && (
        <OptionSheet
          title={props.label}
          options={listed.map((name) => ({ value: name, label: name }))}
          value={known}
          onChoose={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
