import { SERIES_SCOPES, type SeriesScope } from "@chairtime/contract";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { t } from "../../translations/i18n";
import RadioField from "../forms/RadioField";

export default function ScopeField<Values extends { scope: SeriesScope }>({
  control,
}: {
  control: Control<Values>;
}): ReactElement {
  return (
    <RadioField
      control={control as unknown as Control<{ scope: string }>}
      name="scope"
      label={t("Apply to")}
      hint={t("Past sessions stay as they are.")}
      options={SERIES_SCOPES.map((value) => ({
        value,
        label: t(`scope.${value}`),
      }))}
    />
  );
}
