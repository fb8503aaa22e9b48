import type { ReactElement } from "react";
import IconAction from "../../components/buttons/IconAction";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import LoadedPane from "../../components/layout/LoadedPane";
import Pane from "../../components/layout/Pane";
import Callout from "../../components/states/Callout";
import Loaded from "../../components/states/Loaded";
import { usePanes } from "../../routes/panes";
import type { ScreenProps } from "../../routes/screenMap";
import { useRead } from "../../services/api/reads";
import { personDetail } from "../../services/wording";
import { t } from "../../translations/i18n";
import AccessButtons from "./AccessButtons";
import Commitments from "./Commitments";
import StandingChip from "./StandingChip";

export default function Person({
  params: { id },
}: ScreenProps<"Person">): ReactElement {
  const { open } = usePanes();
  const commitments = useRead("getCommitments", { id });
  return (
    <LoadedPane title={t("Person")} reading={useRead("getUser", { id })}>
      {(person) => (
        <Pane
          title={person.fullName}
          subtitle={personDetail(person)}
          chip={<StandingChip person={person} />}
          actions={
            !person.deleted && (
              <IconAction
                icon="pencilOutline"
                label={t("Edit person")}
                onPress={() => open({ name: "EditPerson", params: { id } })}
              />
            )
          }
          footer={
            !person.deleted && (
              <AccessButtons person={person} commitments={commitments.data} />
            )
          }
        >
          {person.deleted && (
            <Callout
              text={t(
                "This person's data was deleted at their request. Their academic records stay under this pseudonym.",
              )}
            />
          )}
          <RowGroup>
            {person.email && (
              <Row title={t("E-mail")} subtitle={person.email} />
            )}
            {person.phone && <Row title={t("Phone")} subtitle={person.phone} />}
          </RowGroup>
          <Loaded reading={commitments}>
            {(held) => <Commitments person={person} commitments={held} />}
          </Loaded>
        </Pane>
      )}
    </LoadedPane>
  );
}
