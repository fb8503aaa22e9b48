import type { Person } from "@chairtime/contract";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import ActionButton from "../../components/buttons/ActionButton";
import Sheet from "../../components/dialogs/Sheet";
import PeopleField from "../../components/forms/PeopleField";
import SelectField from "../../components/forms/SelectField";
import ButtonRow from "../../components/layout/ButtonRow";
import { useViewer } from "../../provider/viewer";
import { useRead } from "../../services/api/reads";
import { t } from "../../translations/i18n";

interface Values {
  discipline: string;
  student: Person[];
  preceptor: Person[];
}

export const NO_MORE_FILTERS: Values = {
  discipline: "",
  student: [],
  preceptor: [],
};

export default function MoreFilters({
  values,
  onApply,
  onClose,
}: {
  values: Values;
  onApply(values: Values): void;
  onClose(): void;
}): ReactElement {
  const { role } = useViewer();
  const { control, getValues } = useForm({ defaultValues: values });
  const disciplines = useRead("listDisciplines", {}).data?.items ?? [];
  const apply = (chosen: Values): void => {
    onApply(chosen);
    onClose();
  };
  const footer = (
    <ButtonRow>
      <ActionButton
        grow
        kind="outline"
        label={t("Clear")}
        onPress={() => apply(NO_MORE_FILTERS)}
      />
      <ActionButton
        grow
        label={t("Show cases")}
        onPress={() => apply(getValues())}
      />
    </ButtonRow>
  );
  return (
    <Sheet title={t("More filters")} onClose={onClose} footer={footer}>
      <SelectField
        control={control}
        name="discipline"
        label={t("Discipline")}
        options={[
          { value: "", label: t("Any") },
          ...disciplines.map((value) => ({ value, label: value })),
        ]}
      />
      {role !== "student" && (
        <PeopleField
          control={control}
          name="student"
          label={t("Student")}
          role="student"
          formerToo
        />
      )}
      <PeopleField
        control={control}
        name="preceptor"
        label={t("Preceptor")}
        role="preceptor"
        formerToo
      />
    </Sheet>
  );
}
