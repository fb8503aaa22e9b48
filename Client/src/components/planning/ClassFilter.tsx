import type { ReactElement } from "react";
import { t } from "../../translations/i18n";
import OptionFilter from "../buttons/OptionFilter";
import { classChoices, classYears } from "./options";

export default function ClassFilter({
  year,
  years = classYears(),
  onChoose,
}: {
  year?: number;
  years?: number[];
  onChoose(year: number | undefined): void;
}): ReactElement {
  return (
    <OptionFilter
      name={t("Class")}
      options={[{ value: "", label: t("All classes") }, ...classChoices(years)]}
      value={String(year ?? "")}
      onChoose={(chosen) => onChoose(Number(chosen) || undefined)}
    />
  );
}
