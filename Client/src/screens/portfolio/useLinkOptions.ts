import { formatMoment } from "@chairtime/contract";
import type { Option } from "../../components/dialogs/OptionSheet";
import { useViewer } from "../../provider/viewer";
import { useWholeList } from "../../services/api/reads";
import { dots } from "../../services/wording";
import { t } from "../../translations/i18n";

const NONE: Option = { value: "", label: t("None") };

/** What a student's entry can link to. */
export function useLinkOptions(
  linkedCaseId?: string,
): Record<"cases" | "evaluations", Option[]> {
  const { zone } = useViewer();
  const cases = (useWholeList("listCases").data ?? []).map(
    ({ id, caseCode, discipline }): Option => ({
      value: id,
      label: caseCode,
      detail: discipline,
    }),
  );
  const evaluations = (useWholeList("listEvaluations").data ?? []).map(
    ({ id, title, evaluatorName, submittedAt, createdAt }): Option => ({
      value: id,
      label: title,
      detail: dots(evaluatorName, formatMoment(submittedAt ?? createdAt, zone)),
    }),
  );
  // A case stays linked after it has gone to another student.
  if (linkedCaseId && !cases.some(({ value }) => value === linkedCaseId))
    cases.push({
      value: linkedCaseId,
      label: t("The case linked earlier"),
    });
  return { cases: [NONE, ...cases], evaluations: [NONE, ...evaluations] };
}
