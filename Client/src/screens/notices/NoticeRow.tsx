import { formatMoment, type Notice } from "@chairtime/contract";
import { TabActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import Row from "../../components/cards/Row";
import { useViewer } from "../../provider/viewer";
import { destinationOf } from "../../routes/links";
import { usePanes } from "../../routes/panes";
import { useAction } from "../../services/api/useAction";
import { useOffline } from "../../services/offline/connection";
import { dots } from "../../services/wording";
import { t } from "../../translations/i18n";

export default function NoticeRow({
  notice,
}: {
  notice: Notice;
}): ReactElement {
  const [{ zone }, { open }, markRead] = [
    useViewer(),
    usePanes(),
    useAction("readNotice"),
  ];
  const [navigation, offline] = [useNavigation(), useOffline()];
  const [title = "", ...rest] = notice.text.split(": ");
  const follow = (): void => {
    const destination = destinationOf(notice.link);
    if (!notice.read && !offline) markRead.run({ id: notice.id });
    if (destination) open(destination);
    else if (notice.link === "/cases")
      navigation.dispatch(TabActions.jumpTo("Cases"));
  };
  const sent = dots(
    !notice.read && t("New"),
    t("Sent {{moment}}", { moment: formatMoment(notice.createdAt, zone) }),
  );
  return (
    <Row
      icon={notice.read ? "check" : "bellOutline"}
      title={title}
      subtitle={[rest.join(": "), sent].filter(Boolean).join("\n")}
      onPress={follow}
    />
  );
}
