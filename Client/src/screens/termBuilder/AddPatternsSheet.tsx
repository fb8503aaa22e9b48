import { type Clinic, fields } from "@chairtime/contract";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import Sheet from "../../components/dialogs/Sheet";
import CheckField from "../../components/forms/CheckField";
import ChipsField from "../../components/forms/ChipsField";
import TimeField from "../../components/forms/TimeField";
import Columns from "../../components/layout/Columns";
import {
  clinicOptions,
  WEEKDAY_OPTIONS,
} from "../../components/planning/options";
import { readTypedClock } from "../../services/typedTime";
import { t } from "../../translations/i18n";
import type { PatternValues } from "./planValues";

const HALVES = [
  { on: true, startTime: "9:00 AM", endTime: "11:45 AM" },
  { on: true, startTime: "1:00 PM", endTime: "3:45 PM" },
];

function isSpan(half: { startTime: string; endTime: string }): boolean {
  const [start, end] = [half.startTime, half.endTime].map(
    (typed) => fields.clockTime.safeParse(readTypedClock(typed)).data,
  );
  return Boolean(start && end && start < end);
}

/** Makes a series for each chosen clinic and half day at once. */
export default function AddPatternsSheet({
  clinics,
  onAdd,
  onClose,
}: {
  clinics: Clinic[];
  onAdd(patterns: PatternValues[]): void;
  onClose(): void;
}): ReactElement {
  const options = clinicOptions(clinics);
  const { control } = useForm({
    defaultValues: {
      clinicIds: options.length === 1 ? options.map(({ value }) => value) : [],
      weekdays: [1, 2, 3, 4, 5],
      halves: HALVES,
    },
  });
  const [clinicIds, weekdays, halves] = useWatch({
    control,
    name: ["clinicIds", "weekdays", "halves"],
  });
  const chosenHalves = halves.filter(({ on }) => on);
  const patterns = clinics
    .filter(({ id }) => clinicIds.includes(id))
    .flatMap(({ id }) =>
      chosenHalves.map(({ startTime, endTime }) => ({
        clinicId: id,
        weekdays,
        startTime,
        endTime,
        preceptorIds: [],
        capacity: "",
        cohortYears: [],
      })),
    );

  const lacking = patterns.length === 0 || weekdays.length === 0;
  const reason = lacking
    ? t("Choose at least one clinic, one day and one half day.")
    : chosenHalves.every(isSpan)
      ? undefined
      : t("Each half day needs a start, and an end after it.");
  const add = (): void => {
    onAdd(patterns);
    onClose();
  };

  return (
    <Sheet
      title={t("Clinics and half days")}
      onClose={onClose}
      footer={
        <ActionButton
          label={t("Add to the week")}
          reason={reason}
          onPress={add}
        />
      }
    >
      <ChipsField
        control={control}
        name="clinicIds"
        label={t("Clinics")}
        options={options}
      />
      <ChipsField
        control={control}
        name="weekdays"
        label={t("Days")}
        options={WEEKDAY_OPTIONS}
      />
      {[t("Morning"), t("Afternoon")].map((label, index) => (
        <View key={label} className="gap-1">
          <CheckField
            control={control}
            name={`halves.${index}.on`}
            label={label}
          />
          <Columns least={110}>
            <TimeField
              control={control}
              name={`halves.${index}.startTime`}
              label={t("{{label}} start", { label })}
              readOnly={!halves[index]?.on}
            />
            <TimeField
              control={control}
              name={`halves.${index}.endTime`}
              label={t("{{label}} end", { label })}
              readOnly={!halves[index]?.on}
            />
          </Columns>
        </View>
      ))}
    </Sheet>
  );
}
