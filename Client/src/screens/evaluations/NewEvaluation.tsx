import type { ReactElement } from "react";
import { useDraftId } from "../../components/drafts/useDraftForm";
import LoadedPane from "../../components/layout/LoadedPane";
import Pane from "../../components/layout/Pane";
import Placeholder from "../../components/states/Placeholder";
import type { ScreenProps } from "../../routes/screenMap";
import { bothOf, useWholeList } from "../../services/api/reads";
import { ACTIVE_STUDENTS } from "../../services/offline/fetchAhead";
import { t } from "../../translations/i18n";
import EvaluationEditor from "./EvaluationEditor";

export default function NewEvaluation({
  params,
}: ScreenProps<"NewEvaluation">): ReactElement {
  const { studentId, sessionId, draft } = params ?? {};
  const id = useDraftId(draft);
  const forms = useWholeList("listForms");
  // The whole list, since that is what the device has when offline.
  const students = useWholeList("listUsers", ACTIVE_STUDENTS, {
    enabled: Boolean(studentId),
  });
  return (
    <LoadedPane
      title={t("New evaluation")}
      reading={studentId ? bothOf(forms, students, (all) => all) : forms}
    >
      {(all) =>
        draft || all.some(({ active }) => active) ? (
          <EvaluationEditor
            key={id}
            id={id}
            forms={all}
            student={students.data?.find((each) => each.id === studentId)}
            sessionId={sessionId}
          />
        ) : (
          <Pane title={t("New evaluation")}>
            <Placeholder
              icon="formatListChecks"
              title={t("No form to evaluate with")}
              text={t("Ask an administrator to add an evaluation form.")}
            />
          </Pane>
        )
      }
    </LoadedPane>
  );
}
