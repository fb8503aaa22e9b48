import { formatMoment, type ProcedureEntry } from "@chairtime/contract";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import LinkRow from "../../components/cards/LinkRow";
import Panel from "../../components/cards/Panel";
import RowGroup from "../../components/cards/RowGroup";
import EntryChip from "../../components/entries/EntryChip";
import EntryWork from "../../components/entries/EntryWork";
import ReviewForm from "../../components/entries/ReviewForm";
import LoadedPane from "../../components/layout/LoadedPane";
import Pane from "../../components/layout/Pane";
import Section from "../../components/layout/Section";
import AddPhotoButton from "../../components/photos/AddPhotoButton";
import UploadList from "../../components/photos/UploadList";
import Callout from "../../components/states/Callout";
import Words from "../../components/text/Words";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { dots, workName } from "../../services/wording";
import { startUploads } from "../../services/photos/uploads";
import { t } from "../../translations/i18n";
import EntryMenu from "./EntryMenu";

function Shown({
  entry,
  review,
  footer,
}: {
  entry: ProcedureEntry;
  review?: ReactNode;
  footer?: ReactNode;
}): ReactElement {
  const [{ user, zone }, { open }] = [useViewer(), usePanes()];
  const { id, caseId, status, withdrawn, reviewerName, reviewedAt } = entry;
  const [own, returned] = [
    entry.studentId === user.id && !withdrawn,
    status === "returned" && !withdrawn,
  ];
  return (
    <Pane
      title={workName(entry)}
      chip={<EntryChip entry={entry} />}
      subtitle={dots(entry.procedureCode, entry.category, entry.caseCode)}
      actions={<EntryMenu entry={entry} />}
      footer={
        footer ??
        (own && returned && (
          <ActionButton
            label={t("Edit and resubmit")}
            onPress={() => open({ name: "EditEntry", params: { id } })}
          />
        ))
      }
    >
      {returned && (
        <Callout
          kind="warning"
          text={`${reviewerName}: “${entry.reviewComment}”`}
        />
      )}
      {status === "approved" && reviewedAt ? (
        <Callout
          text={t("Signed by {{name}}, {{moment}}.", {
            name: reviewerName ?? "",
            moment: formatMoment(reviewedAt, zone),
          })}
        />
      ) : null}
      <Panel>
        <EntryWork entry={entry} />
        <UploadList ownerId={caseId} />
        {own && status !== "approved" && entry.caseAvailable && (
          <AddPhotoButton
            needsServer
            onAdd={(photos) => startUploads(photos, { caseId, entryId: id })}
          />
        )}
      </Panel>
      {review}
      <RowGroup>
        {entry.caseAvailable && (
          <LinkRow
            icon="toothOutline"
            title={t("Open case {{caseCode}}", { caseCode: entry.caseCode })}
            to={{ name: "Case", params: { id: caseId } }}
          />
        )}
      </RowGroup>
      <Section title={t("History")}>
        {entry.history.map((event) => (
          <View key={event.id} className="border-l-2 border-line py-1 pl-3">
            <Words size="label">
              {t(`event.${event.kind}`, { name: event.actorName })}
            </Words>
            <Words size="tiny" tone="muted">
              {formatMoment(event.at, zone)}
            </Words>
            {event.text && event.text !== entry.notes ? (
              <Words size="small">{event.text}</Words>
            ) : null}
          </View>
        ))}
      </Section>
    </Pane>
  );
}

export default function Entry({
  params: { id },
}: ScreenProps<"Entry">): ReactElement {
  const { user } = useViewer();
  return (
    <LoadedPane title={t("Entry")} reading={useRead("getEntry", { id })}>
      {(entry) =>
        entry.status === "submitted" &&
        entry.supervisedByMe &&
        entry.studentId !== user.id ? (
          <ReviewForm entry={entry}>
            {(fields, buttons) => (
              <Shown entry={entry} review={fields} footer={buttons} />
            )}
          </ReviewForm>
        ) : (
          <Shown entry={entry} />
        )
      }
    </LoadedPane>
  );
}
