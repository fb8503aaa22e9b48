import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";
import { type ReactElement, useState } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import Panel from "../../components/cards/Panel";
import ButtonRow from "../../components/layout/ButtonRow";
import Pane from "../../components/layout/Pane";
import Callout from "../../components/states/Callout";
import Loaded from "../../components/states/Loaded";
import Words from "../../components/text/Words";
import { useViewer } from "../../provider/viewer";
import { announce, announceFailure } from "../../services/announcements";
import { useRead } from "../../services/api/reads";
import { useAction } from "../../services/api/useAction";
import { useWrite } from "../../services/api/useWrite";
import { dayOf } from "../../services/wording";
import { t } from "../../translations/i18n";

export default function CalendarFeed(): ReactElement {
  const { zone } = useViewer();
  const feed = useRead("getCalendarFeed", {});
  const [create, revoke] = [
    useWrite("createCalendarFeed"),
    useAction("revokeCalendarFeed", t("Calendar address switched off")),
  ];
  const [url, setUrl] = useState<string>();
  const makeAddress = (): void =>
    void create.send({}).then((made) => setUrl(made.url), announceFailure);

  return (
    <Pane title={t("Add to my calendar")}>
      <Words>
        {t(
          "Subscribe to a private address, and your calendar app follows your sessions as they change. It shows the clinic, time and chair, and nothing about a case.",
        )}
      </Words>
      <Loaded reading={feed}>
        {({ createdAt }) => (
          <>
            {createdAt && url ? (
              <Panel>
                <Words selectable size="small" testID="calendar-address">
                  {url}
                </Words>
                <Words size="small" tone="muted">
                  {t(
                    "It is shown only now. Anyone who has it can see your sessions.",
                  )}
                </Words>
                <ButtonRow>
                  <ActionButton
                    grow
                    label={t("Subscribe")}
                    onPress={() =>
                      void openURL(url.replace(/^https?/, "webcal")).catch(
                        announceFailure,
                      )
                    }
                  />
                  <ActionButton
                    grow
                    kind="outline"
                    icon="contentCopy"
                    label={t("Copy")}
                    onPress={() =>
                      void setStringAsync(url).then(
                        () => announce(t("Copied")),
                        announceFailure,
                      )
                    }
                  />
                </ButtonRow>
              </Panel>
            ) : null}
            {createdAt && !url ? (
              <Callout
                text={t(
                  "You made an address on {{day}}. A new one switches it off.",
                  { day: dayOf(createdAt, zone) },
                )}
              />
            ) : null}
            <ButtonRow>
              <ActionButton
                grow
                kind={createdAt ? "outline" : "main"}
                label={createdAt ? t("New address") : t("Make my address")}
                needsServer
                busy={create.pending}
                onPress={makeAddress}
              />
              {createdAt ? (
                <ActionButton
                  grow
                  kind="outline"
                  label={t("Switch off")}
                  needsServer
                  busy={revoke.pending}
                  onPress={() => revoke.run({})}
                />
              ) : null}
            </ButtonRow>
          </>
        )}
      </Loaded>
    </Pane>
  );
}
