import type { Clinic } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { type Control, useFormState, useWatch } from "react-hook-form";
import { View } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import IconAction from "../../components/buttons/IconAction";
import Panel from "../../components/cards/Panel";
import ChipsField from "../../components/forms/ChipsField";
import PeopleField from "../../components/forms/PeopleField";
import TimeField from "../../components/forms/TimeField";
import Columns from "../../components/layout/Columns";
import {
  busyNotes,
  type StoredShift,
} from "../../components/planning/busyPreceptors";
import CapacityField from "../../components/planning/CapacityField";
import {
  classOptions,
  WEEKDAY_OPTIONS,
} from "../../components/planning/options";
import Words from "../../components/text/Words";
import { dots, unbroken, weekdayName } from "../../services/wording";
import { t } from "../../translations/i18n";
import { type PlanValues, readPattern } from "./planValues";

interface Props {
  control: Control<PlanValues>;
  index: number;
  clinics: Clinic[];
  /** The sessions that the term already has. */
  stored: StoredShift[];
  onSuggest(capacity: string): void;
  onRemove(): void;
  onSplit(): void;
}

/** One weekly series. Who teaches and how many chairs are in view; its days and times unfold. */
export default function PatternCard({
  control,
  index,
  clinics,
  stored,
  onSuggest,
  onRemove,
  onSplit,
}: Props): ReactElement {
  const at = `patterns.${index}` as const;
  const [unfolded, setUnfolded] = useState(false);
  const pattern = useWatch({ control, name: at });
  const { weekdays, startTime, endTime, preceptorIds, cohortYears } = pattern;
  const nameOf = (clinicId: string): string =>
    clinics.find(({ id }) => id === clinicId)?.name ?? "";
  const clinicName = nameOf(pattern.clinicId);
  const planned = useWatch({ control, name: "patterns" })
    .filter((_, other) => other !== index)
    .map((other) => ({
      ...readPattern(other),
      clinicName: nameOf(other.clinicId),
    }));
  const errors = useFormState({ control, name: at }).errors.patterns?.[index];
  const open =
    unfolded ||
    Boolean(errors?.weekdays ?? errors?.startTime ?? errors?.endTime);
  const summary = dots(
    [...weekdays].sort().map(weekdayName).join(", "),
    unbroken(`${startTime}–${endTime}`),
    cohortYears.join(", "),
  );

  return (
    <View role="group" aria-label={dots(clinicName, summary)}>
      <Panel>
        <View className="-mr-2 -mt-1 flex-row items-center">
          <View className="flex-1">
            <Words size="strong">{clinicName}</Words>
            <Words size="small" tone="muted">
              {summary}
            </Words>
          </View>
          <IconAction
            icon="pencilOutline"
            label={t("Days, times and classes")}
            onPress={() => setUnfolded(!unfolded)}
          />
          <IconAction
            icon="trashCanOutline"
            label={t("Remove")}
            onPress={onRemove}
          />
        </View>
        <Columns least={200}>
          <PeopleField
            control={control}
            name={`${at}.preceptorIds`}
            label={t("Preceptors")}
            role="preceptor"
            notes={busyNotes([readPattern(pattern)], [...stored, ...planned])}
            multiple
          />
          <CapacityField
            control={control}
            name={`${at}.capacity`}
            clinic={clinics.find(({ id }) => id === pattern.clinicId)}
            hours={readPattern(pattern)}
            stored={stored}
            preceptorCount={preceptorIds.length}
            onSuggest={onSuggest}
          />
        </Columns>
        {open && (
          <>
            <ChipsField
              control={control}
              name={`${at}.weekdays`}
              label={t("Days")}
              options={WEEKDAY_OPTIONS}
            />
            <Columns>
              <TimeField
                control={control}
                name={`${at}.startTime`}
                label={t("Start")}
              />
              <TimeField
                control={control}
                name={`${at}.endTime`}
                label={t("End")}
              />
            </Columns>
            <ChipsField
              control={control}
              name={`${at}.cohortYears`}
              label={t("Only for these classes")}
              options={classOptions(cohortYears)}
            />
            {weekdays.length > 1 && (
              <ActionButton
                kind="link"
                label={t("Staff each day separately")}
                onPress={onSplit}
              />
            )}
          </>
        )}
      </Panel>
    </View>
  );
}
