import type { Clinic } from "@chairtime/contract";
import type { ReactElement } from "react";
import CheckField from "../../components/forms/CheckField";
import EditorPane from "../../components/forms/EditorPane";
import TextField from "../../components/forms/TextField";
import { useApiForm } from "../../components/forms/useApiForm";
import { useFinish } from "../../routes/panes";
import { readTypedNumber } from "../../services/typedTime";
import { t } from "../../translations/i18n";

interface Values {
  name: string;
  location: string;
  chairCount: string;
  active: boolean;
  autoApprove: boolean;
}

export default function ClinicForm({
  clinic,
}: {
  clinic?: Clinic;
}): ReactElement {
  const finish = useFinish(t("Clinic saved"));
  const form = useApiForm<"createClinic" | "editClinic", Values>({
    endpoint: clinic ? "editClinic" : "createClinic",
    defaults: {
      name: clinic?.name ?? "",
      location: clinic?.location ?? "",
      chairCount: String(clinic?.chairCount ?? ""),
      active: clinic?.active ?? true,
      autoApprove: clinic?.autoApprove ?? false,
    },
    version: clinic?.version,
    toCall(values, version) {
      const body = {
        ...values,
        chairCount: readTypedNumber(values.chairCount),
      };
      return clinic ? { id: clinic.id, body: { ...body, version } } : { body };
    },
    onSaved: () => finish(),
  });
  const { control } = form;
  return (
    <EditorPane
      title={clinic ? t("Edit clinic") : t("New clinic")}
      form={form}
      submitLabel={t("Save clinic")}
    >
      <TextField control={control} name="name" label={t("Name")} />
      <TextField
        control={control}
        name="location"
        label={t("Location (optional)")}
      />
      <TextField
        control={control}
        name="chairCount"
        label={t("Chairs")}
        inputMode="numeric"
      />
      <CheckField
        control={control}
        name="active"
        label={t("Active")}
        hint={t("An inactive clinic takes no new sessions.")}
      />
      <CheckField
        control={control}
        name="autoApprove"
        label={t("Approve requests automatically")}
        hint={t("Otherwise a preceptor or an administrator decides each.")}
      />
    </EditorPane>
  );
}
