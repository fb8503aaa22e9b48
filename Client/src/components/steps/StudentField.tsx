import type { Person, Suggestion } from "@chairtime/contract";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { dots } from "../../services/wording";
import { t } from "../../translations/i18n";
import type { FieldProps } from "../forms/FieldFrame";
import PeopleField from "../forms/PeopleField";

export function reasonFor({ needs, caseLoad }: Suggestion): string {
  const lacking = needs
    .map(({ category, lacking: count }) => `${count} ${category}`)
    .join(", ");
  return dots(
    lacking !== "" && t("Still needs {{lacking}}", { lacking }),
    t("activeCases", { count: caseLoad }),
  );
}

/** Who gets a case. The students who need its work most come first, each with the reason. */
export default function StudentField<Values extends FieldValues>({
  suggestions = [],
  ...field
}: FieldProps<Values, Person[]> & {
  suggestions?: Suggestion[];
}): ReactElement {
  return (
    <PeopleField
      {...field}
      role="student"
      required
      suggested={suggestions.map((each) => ({
        id: each.id,
        fullName: each.fullName,
        detail: reasonFor(each),
      }))}
    />
  );
}
