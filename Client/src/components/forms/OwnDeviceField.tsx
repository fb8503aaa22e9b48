import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { t } from "../../translations/i18n";
import CheckField from "./CheckField";

export default function OwnDeviceField<Values extends { ownDevice: boolean }>({
  control,
}: {
  control: Control<Values>;
}): ReactElement {
  return (
    <CheckField
      control={control as unknown as Control<{ ownDevice: boolean }>}
      name="ownDevice"
      label={t("This is my own device")}
      hint={t("You stay signed in. A shared device locks when idle.")}
    />
  );
}
