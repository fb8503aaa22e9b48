import type { ReactElement } from "react";
import Placeholder from "../components/states/Placeholder";
import AcceptInvitation from "../screens/signIn/AcceptInvitation";
import ConfirmEmail from "../screens/signIn/ConfirmEmail";
import OpenLink from "../screens/signIn/OpenLink";
import SignIn from "../screens/signIn/SignIn";
import { serverAddress } from "../services/api/serverAddress";
import { useMailedLink } from "../services/links/mailedLink";
import { useSignIn } from "../services/signIn";
import { t } from "../translations/i18n";
import SignedIn from "./SignedIn";

/** The navigator mounts only once someone is signed in, so a link opened before then is still there to follow. */
export default function Entrance(): ReactElement | null {
  const token = useSignIn((state) => state.token);
  const [link, dismissLink] = useMailedLink();

  if (serverAddress() === null)
    return (
      <Placeholder
        icon="wifiOff"
        title={t("This build has no server")}
        text={t(
          "It needs the school's https address. Ask whoever gave you the app.",
        )}
      />
    );
  if (link?.kind === "invitation")
    return (
      <AcceptInvitation
        key={link.token}
        token={link.token}
        onDone={dismissLink}
      />
    );
  if (link?.kind === "email")
    return (
      <ConfirmEmail key={link.token} token={link.token} onDone={dismissLink} />
    );
  if (link)
    return (
      <OpenLink key={link.token} token={link.token} onDone={dismissLink} />
    );
  if (token === undefined) return null;
  return token ? <SignedIn key={token} token={token} /> : <SignIn />;
}
