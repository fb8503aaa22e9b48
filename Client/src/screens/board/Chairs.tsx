import { millis, type Session } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import OptionFilter from "../../components/buttons/OptionFilter";
import Page from "../../components/layout/Page";
import Pane from "../../components/layout/Pane";
import Loaded from "../../components/states/Loaded";
import Placeholder from "../../components/states/Placeholder";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import { useRead } from "../../services/api/reads";
import { useNow } from "../../services/clock";
import { dots, shortHoursOf } from "../../services/wording";
import { t } from "../../translations/i18n";
import BoardView from "./BoardView";

function Today({ sessions }: { sessions: Session[] }): ReactElement {
  const [{ zone }, now] = [useViewer(), useNow()];
  const [chosenId, setChosenId] = useState<string>();
  // The nearest session, so that one that runs over keeps the board until the next is closer.
  const distance = ({ start, end }: Session): number =>
    Math.max(0, millis(start) - now, now - millis(end));
  const id =
    (
      sessions.find((each) => each.id === chosenId) ??
      [...sessions].sort((one, other) => distance(one) - distance(other))[0]
    )?.id ?? "";
  const options = sessions.map((session) => ({
    value: session.id,
    label: dots(session.clinicName, shortHoursOf(session, zone)),
  }));
  return (
    <Loaded reading={useRead("getSession", { id }, { polled: true })}>
      {(session) => (
        <BoardView
          session={session}
          lead={
            <OptionFilter
              name={t("Session")}
              options={options}
              value={id}
              onChoose={setChosenId}
            />
          }
        />
      )}
    </Loaded>
  );
}

/** The board of whichever of a preceptor's sessions is on today. */
export default function Chairs(): ReactElement {
  const Frame = usePanes().side === "list" ? Page : Pane;
  return (
    <Frame fixed title={t("Chairs")}>
      <Loaded reading={useRead("getHome", {}, { polled: true })}>
        {({ today }) => {
          const sessions = today.filter(({ status }) => status === "scheduled");
          return sessions.length > 0 ? (
            <Today sessions={sessions} />
          ) : (
            <Placeholder
              icon="viewGridOutline"
              title={t("No sessions today")}
              text={t(
                "On a clinic day, this shows your chairs and who is waiting for a check.",
              )}
            />
          );
        }}
      </Loaded>
    </Frame>
  );
}
