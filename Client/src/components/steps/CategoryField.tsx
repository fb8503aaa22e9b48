import type { Category } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { View } from "react-native";
import IconAction from "../buttons/IconAction";
import OptionSheet from "../dialogs/OptionSheet";
import type { FieldProps } from "../forms/FieldFrame";
import TextField from "../forms/TextField";
import { t } from "../../translations/i18n";
import { useViewer } from "../../provider/viewer";

/** One of the school's categories, or a new one, which is pointed out so that a slip does not split a count. */
export default function CategoryField<Values extends FieldValues>({
  categories,
  ...props
}: FieldProps<Values, string> & { categories: Category[] }): ReactElement {
  const { field } = useController(props);
  const { role } = useViewer();
  const [open, setOpen] = useState(false);
  const typed: string = field.value;
  const known = categories.find(
    ({ name }) => name.toLowerCase() === typed.trim().toLowerCase(),
  )?.name;
  return (
    <>
      <TextField
        {...props}
        hint={
          typed.trim() && !known && role === "admin"
            ? t("This adds a new category to the school's list.")
            : undefined
        }
        tidy={() => known ?? typed}
        after={
          categories.length > 0 && (
            <View className="-my-0.5">
              <IconAction
                icon="menuDown"
                label={t("Choose from the list")}
                onPress={() => setOpen(true)}
              />
            </View>
          )
        }
      />
      {open && (
        <OptionSheet
          title={props.label}
          options={categories.map(({ name }) => ({ value: name, label: name }))}
          value={known}
          onChoose={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
