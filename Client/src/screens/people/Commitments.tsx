import type { User } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import LinkRow from "../../components/cards/LinkRow";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import Callout from "../../components/states/Callout";
import { useViewer } from "../../provider/viewer";
import { whenOf } from "../../services/wording";
import { t } from "../../translations/i18n";
import CaseRow from "../cases/CaseRow";
import { describeOpenWork, type OpenWork } from "./openWork";
import ReassignSheet from "./ReassignSheet";

function shownOf({
  count,
  items,
}: OpenWork[keyof OpenWork]): string | undefined {
  return count > items.length
    ? t("First {{shown}} of {{total}}", { shown: items.length, total: count })
    : undefined;
}

/** The cases and sessions that a person holds, and the ways to pass them on. */
export default function Commitments({
  person,
  commitments,
}: {
  person: User;
  commitments: OpenWork;
}): ReactElement {
  const { zone } = useViewer();
  const { ownCases, supervisedCases, sessions } = commitments;
  const [reassigning, setReassigning] = useState(false);
  const orphaned = !person.active && describeOpenWork(commitments);
  return (
    <>
      {orphaned && <Callout kind="warning" text={orphaned} />}
      <RowGroup>
        {ownCases.count > 0 && (
          <LinkRow
            icon="accountSwitchOutline"
            title={t("Hand over their cases")}
            to={{ name: "Handover", params: { studentId: person.id } }}
          />
        )}
        {supervisedCases.count > 0 && (
          <Row
            icon="accountSwitchOutline"
            title={t("Give their cases to a colleague")}
            onPress={() => setReassigning(true)}
          />
        )}
        {sessions.count > 0 && (
          <LinkRow
            icon="accountSwitchOutline"
            title={t("Swap a preceptor")}
            to={{ name: "SwapPreceptor", params: { fromId: person.id } }}
          />
        )}
      </RowGroup>
      <RowGroup title={t("Active cases")} aside={shownOf(ownCases)}>
        {ownCases.items.map((summary) => (
          <CaseRow key={summary.id} summary={summary} />
        ))}
      </RowGroup>
      <RowGroup title={t("Supervised cases")} aside={shownOf(supervisedCases)}>
        {supervisedCases.items.map((summary) => (
          <CaseRow key={summary.id} summary={summary} />
        ))}
      </RowGroup>
      <RowGroup title={t("Coming sessions")} aside={shownOf(sessions)}>
        {sessions.items.map((session) => (
          <LinkRow
            key={session.id}
            title={session.clinicName}
            subtitle={whenOf(session, zone)}
            to={{ name: "Session", params: { id: session.id } }}
          />
        ))}
      </RowGroup>
      {reassigning && (
        <ReassignSheet
          preceptor={person}
          caseCount={supervisedCases.count}
          onClose={() => setReassigning(false)}
        />
      )}
    </>
  );
}
