import { ROLES } from "@chairtime/contract";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import SelectField from "../../components/forms/SelectField";
import TextField from "../../components/forms/TextField";
import { t } from "../../translations/i18n";
import type { PersonValues } from "./personValues";

const OPTIONS = ROLES.map((value) => ({ value, label: t(`role.${value}`) }));

export default function RoleFields({
  control,
}: {
  control: Control<PersonValues>;
}): ReactElement {
  const role = useWatch({ control, name: "role" });
  return (
    <>
      <SelectField
        control={control}
        name="role"
        label={t("Role")}
        options={OPTIONS}
      />
      {role === "student" && (
        <TextField
          control={control}
          name="cohortYear"
          label={t("Cohort year")}
          hint={t("The year in which the student graduates.")}
          inputMode="numeric"
        />
      )}
    </>
  );
}
