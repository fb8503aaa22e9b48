import type { ReactElement } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import PagedRows from "../../components/cards/PagedRows";
import DraftRow from "../../components/drafts/DraftRow";
import Pane from "../../components/layout/Pane";
import Placeholder from "../../components/states/Placeholder";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import { usePagedList } from "../../services/api/reads";
import { useDraftsOf } from "../../services/drafts/useDrafts";
import { t } from "../../translations/i18n";
import EvaluationRow from "./EvaluationRow";

export default function Evaluations(): ReactElement {
  const [{ role }, { open }] = [useViewer(), usePanes()];
  const [drafts, listed] = [
    useDraftsOf("evaluation"),
    usePagedList("listEvaluations"),
  ];
  // Drafts come from the device, which may hold more than the server.
  const submitted = listed.data?.filter(({ status }) => status !== "draft");
  const rows =
    submitted || drafts.length > 0
      ? [...[...drafts].reverse(), ...(submitted ?? [])]
      : undefined;
  const whenEmpty = {
    student: t("When a preceptor evaluates you, you read it here."),
    preceptor: t("Choose a student and a form to write your first."),
    admin: t("Preceptors write them on the forms that you build."),
  };
  return (
    <Pane
      fixed
      title={t("Evaluations")}
      footer={
        role === "preceptor" && (
          <ActionButton
            icon="plus"
            label={t("New evaluation")}
            onPress={() => open({ name: "NewEvaluation" })}
          />
        )
      }
    >
      <PagedRows
        reading={{ ...listed, data: rows }}
        row={(each) =>
          "kind" in each ? (
            <DraftRow draft={each} />
          ) : (
            <EvaluationRow evaluation={each} />
          )
        }
        empty={
          <Placeholder
            icon="clipboardTextOutline"
            title={t("No evaluations yet")}
            text={whenEmpty[role]}
            action={
              role === "admin" && {
                label: t("Open the forms"),
                onPress: () => open({ name: "EvaluationForms" }),
              }
            }
          />
        }
      />
    </Pane>
  );
}
