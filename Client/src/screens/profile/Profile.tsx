import type { ReactElement } from "react";
import SignOutRow from "../../components/buttons/SignOutRow";
import LinkRow from "../../components/cards/LinkRow";
import RowGroup from "../../components/cards/RowGroup";
import Pane from "../../components/layout/Pane";
import Callout from "../../components/states/Callout";
import { useViewer } from "../../provider/viewer";
import { useRead } from "../../services/api/reads";
import { dots, personDetail } from "../../services/wording";
import { t } from "../../translations/i18n";
import OwnDeletion from "./OwnDeletion";

export default function Profile(): ReactElement {
  const { user, school } = useViewer();
  const pendingEmail = useRead("getMe", {}).data?.pendingEmail;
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
      {pendingEmail ? (
        <Callout
          text={t(
            "Your address changes to {{pendingEmail}} once you open the link that we sent there.",
            { pendingEmail },
          )}
        />
      ) : null}
      <RowGroup title={t("Account")}>
        <LinkRow
          icon="lockOutline"
          title={t("Change password")}
          to={{ name: "Password" }}
        />
        <SignOutRow />
      </RowGroup>
      <OwnDeletion />
    </Pane>
  );
}
