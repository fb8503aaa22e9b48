import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useViewer } from "../../provider/viewer";
import { useWholeList } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import type { FieldProps } from "../forms/FieldFrame";
import ListedField from "./ListedField";

export default function CategoryField<Values extends FieldValues>(
  props: FieldProps<Values, string>,
): ReactElement {
  const isAdmin = useViewer().role === "admin";
  const listed =
    useWholeList("listCategories").data?.map(({ name }) => name) ?? [];
  return (
    <ListedField
      {...props}
      listed={listed}
      ifNew={
        isAdmin
          ? t("This adds a new category to the school's list.")
          : undefined
      }
    />
  );
}
