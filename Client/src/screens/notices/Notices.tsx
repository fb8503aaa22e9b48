import type { ReactElement } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import PagedRows from "../../components/cards/PagedRows";
import Pane from "../../components/layout/Pane";
import Placeholder from "../../components/states/Placeholder";
import { usePagedList } from "../../services/api/reads";
import { useAction } from "../../services/api/useAction";
import { t } from "../../translations/i18n";
import NoticeRow from "./NoticeRow";

export default function Notices(): ReactElement {
  const notices = usePagedList("listNotices");
  const readAll = useAction("readAllNotices");
  return (
    <Pane
      fixed
      title={t("Notices")}
      footer={
        notices.data?.length ? (
          <ActionButton
            kind="outline"
            label={t("Mark all as read")}
            needsServer
            busy={readAll.pending}
            onPress={() => readAll.run({})}
          />
        ) : null
      }
    >
      <PagedRows
        reading={notices}
        row={(notice) => <NoticeRow notice={notice} />}
        empty={
          <Placeholder
            icon="bellOutline"
            title={t("No notices yet")}
            text={t("News of your bookings, cases and entries arrives here.")}
          />
        }
      />
    </Pane>
  );
}
