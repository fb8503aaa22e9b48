import type { Destination } from "../../routes/screenMap";
import type { Draft, DraftKind } from "../../services/drafts/draft";
import { textOf } from "../../services/drafts/draftText";
import { scoreName } from "../../services/scoreName";
import { dots } from "../../services/wording";
import { t } from "../../translations/i18n";
import type { IconName } from "../icons/Icon";

interface Description {
  icon: IconName;
  title: string;
  /** Its fields besides the long text, in a line. */
  facts: string;
  to: Destination;
}

const DESCRIBE: { [Kind in DraftKind]: (draft: Draft<Kind>) => Description } = {
  portfolio: ({ id, values }) => ({
    icon: "folderAccountOutline",
    title: values.title.trim() || t("Untitled"),
    facts: values.competency,
    to: { name: "PortfolioEntry", params: { id } },
  }),
  evaluation: ({ id, values: { student, formId, scores }, wording }) => ({
    icon: "clipboardTextOutline",
    title: dots(
      wording?.formId === formId ? wording.title : t("Evaluation"),
      student[0]?.fullName,
    ),
    facts: dots(
      ...(wording?.formId === formId ? wording.criteria : []).map(
        ({ key, label, scale }) =>
          Boolean(scores[key]) &&
          `${label}: ${scoreName(scale, Number(scores[key]))}`,
      ),
    ),
    to: { name: "Evaluation", params: { id } },
  }),
  procedure: ({ id, values: { caseId, caseCode, entryId, date, time } }) => ({
    icon: "toothOutline",
    title: t("Procedure note, {{caseCode}}", { caseCode }),
    facts: dots(date, time),
    to: entryId
      ? { name: "EditEntry", params: { id: entryId, draft: id } }
      : { name: "NewEntry", params: { caseId, draft: id } },
  }),
};

export function describeDraft<Kind extends DraftKind>(
  draft: Draft<Kind>,
): Description & { text: string } {
  return { ...DESCRIBE[draft.kind](draft), text: textOf(draft.values) };
}
