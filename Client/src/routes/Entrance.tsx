import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import AcceptInvitation from "../screens/signIn/AcceptInvitation";
import ChooseServer from "../screens/signIn/ChooseServer";
import ConfirmEmail from "../screens/signIn/ConfirmEmail";
import OpenLink from "../screens/signIn/OpenLink";
import OtherServerSheet from "../screens/signIn/OtherServerSheet";
import SignIn from "../screens/signIn/SignIn";
import { useServerAddress } from "../services/api/serverAddress";
import { parseMailedLink } from "../services/links/mailedLink";
import { otherServerOf } from "../services/links/phoneLink";
import { useIncomingLink } from "../services/links/useIncomingLink";
import { useLock } from "../services/lock/lock";
import { useSignIn } from "../services/signIn";
import SignedIn from "./SignedIn";

const MAILED_SCREENS = {
  link: OpenLink,
  invitation: AcceptInvitation,
  email: ConfirmEmail,
};

/** The navigator mounts only once someone is signed in, so a link opened before then is still there to follow. */
export default function Entrance(): ReactElement | null {
  const token = useSignIn((state) => state.token);
  const unopened = useLock((state) => state.unopened);
  const server = useServerAddress();
  const [url, dismissLink] = useIncomingLink();
  const restored = token !== undefined;
  useEffect(() => {
    if (restored) hideSplashScreen();
  }, [restored]);
  if (!restored) return null;

  const otherServer = otherServerOf(url);
  const mailed = otherServer ? null : parseMailedLink(url);

  function screen(): ReactElement | null {
    if (server === null) return <ChooseServer />;
    if (mailed) {
      const Screen = MAILED_SCREENS[mailed.kind];
      return (
        <Screen key={mailed.token} token={mailed.token} onDone={dismissLink} />
      );
    }
    if (!token) return <SignIn key={server} />;
    return unopened ? null : <SignedIn key={token} token={token} />;
  }
  return (
    <>
      {screen()}
      {otherServer && (
        <OtherServerSheet
          key={url}
          url={url}
          origin={otherServer.origin}
          onClose={dismissLink}
        />
      )}
    </>
  );
}
