import { type ReactElement, useState } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import Sheet from "../../components/dialogs/Sheet";
import ButtonRow from "../../components/layout/ButtonRow";
import Callout from "../../components/states/Callout";
import Words from "../../components/text/Words";
import { builtInServer, hostOf } from "../../services/api/serverAddress";
import { switchServer } from "../../services/api/switchServer";
import { replaceLink } from "../../services/links/incomingLink";
import { useSignIn } from "../../services/signIn";
import { t } from "../../translations/i18n";

/** Anyone can write a link, so nothing is sent to the server that it names until the user agrees. */
export default function OtherServerSheet({
  url,
  origin,
  onClose,
}: {
  url: string | null;
  origin: string | null;
  onClose(): void;
}): ReactElement {
  const signedIn = useSignIn(({ token }) => Boolean(token));
  const [{ busy, failure }, setProgress] = useState<{
    busy?: boolean;
    failure?: string;
  }>({});

  if (!origin || builtInServer() !== null)
    return (
      <Sheet title={t("This link cannot be opened")} onClose={onClose}>
        <Words>
          {origin
            ? t(
                "It is for {{host}}, and this app is made for another server. Open the link in a browser.",
                { host: hostOf(origin) },
              )
            : t("It does not name a server with an https address.")}
        </Words>
      </Sheet>
    );

  const agree = (): void => {
    setProgress({ busy: true });
    switchServer(origin).then(
      // Signing out forgets the link, which is still to be followed.
      () => replaceLink(url),
      (error: Error) => setProgress({ failure: error.message }),
    );
  };
  return (
    <Sheet
      title={t("Use this server?")}
      onClose={() => busy || onClose()}
      footer={
        <ButtonRow>
          <ActionButton
            grow
            kind="outline"
            label={t("No")}
            disabled={busy}
            onPress={onClose}
          />
          <ActionButton grow label={t("Use it")} busy={busy} onPress={agree} />
        </ButtonRow>
      }
    >
      <Words size="heading">{hostOf(origin)}</Words>
      <Words>
        {t(
          "Agree only if this is your school's address. Your password and your work will go to it.",
        )}
      </Words>
      {signedIn && (
        <Callout
          kind="warning"
          text={t("You will be signed out of the present server first.")}
        />
      )}
      {failure ? <Callout kind="error" text={failure} /> : null}
    </Sheet>
  );
}
