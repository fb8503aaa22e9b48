import { fields, schoolDay } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useViewer } from "../../provider/viewer";
import { serverNow } from "../../services/clock";
import { readTypedDay, showDay } from "../../services/typedTime";
import { t } from "../../translations/i18n";
import IconAction from "../buttons/IconAction";
import CalendarSheet from "../dialogs/CalendarSheet";
import type { FieldProps } from "./FieldFrame";
import TextField from "./TextField";

/** Holds the date as typed; `readTypedDay` makes a day of it. */
export default function DateField<Values extends FieldValues>(
  props: FieldProps<Values, string>,
): ReactElement {
  const { field } = useController(props);
  const [picking, setPicking] = useState(false);
  const { zone } = useViewer();
  const day = fields.day.safeParse(readTypedDay(field.value)).data;
  return (
    <>
      <TextField
        {...props}
        placeholder={t("MM/DD/YYYY")}
        keyboardType="numbers-and-punctuation"
        tidy={(typed) => (day ? showDay(day) : typed)}
        after={
          <IconAction
            icon="calendarOutline"
            label={t("Open the calendar")}
            onPress={() => setPicking(true)}
          />
        }
      />
      {picking && (
        <CalendarSheet
          title={props.label}
          day={day ?? schoolDay(serverNow(), zone)}
          onPick={(picked) => field.onChange(showDay(picked))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
