import type { ReactElement } from "react";
import LoadedPane from "../../components/layout/LoadedPane";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import ClinicForm from "./ClinicForm";

export default function EditClinic({
  params: { id },
}: ScreenProps<"EditClinic">): ReactElement {
  return (
    <LoadedPane title={t("Edit clinic")} reading={useRead("getClinic", { id })}>
      {(clinic) => <ClinicForm clinic={clinic} />}
    </LoadedPane>
  );
}
