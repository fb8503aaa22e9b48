import type { ReactElement } from "react";
import LinkRow from "../../components/cards/LinkRow";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import Pane from "../../components/layout/Pane";
import { useViewer } from "../../provider/viewer";
import { signOut } from "../../services/signOut";
import { dots, personDetail } from "../../services/wording";
import { t } from "../../translations/i18n";
import OwnDeletion from "./OwnDeletion";

export default function Profile(): ReactElement {
  const { user, school } = useViewer();
  return (
    <Pane
      title={t("Profile and privacy")}
      subtitle={dots(personDetail(user), school.name)}
    >
      <RowGroup title={t("Contact details")}>
        <LinkRow
          title={t("Name")}
          subtitle={user.fullName}
          to={{ name: "EditProfile" }}
        />
        <LinkRow
          title={t("Phone")}
          subtitle={user.phone || t("Not given")}
          to={{ name: "EditProfile" }}
        />
        <LinkRow
          title={t("E-mail")}
          subtitle={user.email ?? undefined}
          to={{ name: "ChangeEmail" }}
        />
      </RowGroup>
      <RowGroup title={t("Account")}>
        <LinkRow
          icon="lockOutline"
          title={t("Change password")}
          to={{ name: "Password" }}
        />
        <Row icon="logout" title={t("Sign out")} onPress={signOut} />
      </RowGroup>
      <OwnDeletion />
    </Pane>
  );
}
