import type { ReactElement } from "react";
import { useWholeList } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import OptionFilter from "../buttons/OptionFilter";

export default function ClinicFilter({
  clinicId,
  onChoose,
}: {
  clinicId?: string;
  onChoose(clinicId: string | undefined): void;
}): ReactElement {
  const clinics = useWholeList("listClinics").data ?? [];
  const options = [
    { value: "", label: t("All clinics") },
    ...clinics.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <OptionFilter
      name={t("Clinic")}
      options={options}
      value={clinicId ?? ""}
      onChoose={(id) => onChoose(id || undefined)}
    />
  );
}
