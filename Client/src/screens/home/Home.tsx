import { formatDay, type Home as HomeData } from "@chairtime/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import SessionRow from "../../components/calendar/SessionRow";
import LinkRow from "../../components/cards/LinkRow";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import Columns from "../../components/layout/Columns";
import Page from "../../components/layout/Page";
import Section from "../../components/layout/Section";
import LockButton from "../../components/lock/LockButton";
import UploadList from "../../components/photos/UploadList";
import CompetencyChart from "../../components/progress/CompetencyChart";
import Loaded from "../../components/states/Loaded";
import Words from "../../components/text/Words";
import { useToday, useViewer } from "../../provider/viewer";
import { useSplit } from "../../routes/panes";
import { useRead } from "../../services/api/reads";
import { t } from "../../translations/i18n";
import PinOffer from "../lock/PinOffer";
import NoticeRow from "../notices/NoticeRow";
import StaffWaiting from "./StaffWaiting";
import StudentBookings from "./StudentBookings";
import StudentWaiting from "./StudentWaiting";
import CallRows from "./CallRows";
import EvaluationsDue from "./EvaluationsDue";
import Introduction from "./Introduction";
import SetUpSteps, { isSettingUp } from "./SetUpSteps";

const NOTICE_ROWS = 3;

function Groups({ home }: { home: HomeData }): ReactElement {
  const { user, role } = useViewer();
  const split = useSplit();
  const { today, notices } = home;
  const todayGroup = (
    <>
      <CallRows calls={home.calls} />
      <PinOffer />
      {!split && <Introduction />}
      <RowGroup title={t("Today")}>
        {today.map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
        {today.length === 0 && (
          <Row
            icon="calendarBlankOutline"
            title={
              role === "student"
                ? t("You have no booking today")
                : t("No sessions today")
            }
          />
        )}
      </RowGroup>
    </>
  );
  const noticeGroup = (
    <RowGroup
      title={t("Notices")}
      aside={
        notices.count > 0
          ? t("{{unread}} unread", { unread: notices.count })
          : undefined
      }
    >
      {notices.items.slice(0, NOTICE_ROWS).map((notice) => (
        <NoticeRow key={notice.id} notice={notice} />
      ))}
      <LinkRow title={t("All notices")} to={{ name: "Notices" }} />
    </RowGroup>
  );

  if (role !== "student") {
    const rest = (
      <>
        <RowGroup title={t("Privacy")}>
          {home.pendingDeletions > 0 && (
            <LinkRow
              icon="accountOffOutline"
              title={t("deletionRequests", { count: home.pendingDeletions })}
              to={{ name: "DeletionRequests" }}
            />
          )}
        </RowGroup>
        <EvaluationsDue home={home} />
        {noticeGroup}
      </>
    );
    return isSettingUp(home) ? (
      <Columns least={330}>
        <SetUpSteps setUp={home.setUp} />
        <>
          {todayGroup}
          <StaffWaiting home={home} />
          {rest}
        </>
      </Columns>
    ) : (
      <Columns least={330}>
        {todayGroup}
        <StaffWaiting home={home} />
        {rest}
      </Columns>
    );
  }
  return (
    <Columns least={330}>
      <>
        {todayGroup}
        <UploadList />
        <StudentWaiting home={home} />
        <EvaluationsDue home={home} />
      </>
      <>
        <StudentBookings home={home} />
        {noticeGroup}
      </>
      <Section title={t("Progress")}>
        <CompetencyChart studentId={user.id} items={home.progress} />
      </Section>
    </Columns>
  );
}

export default function Home(): ReactElement {
  const [{ user }, today, split] = [useViewer(), useToday(), useSplit()];
  return (
    <Page
      title={t("Home")}
      actions={
        <>
          <View className="shrink">
            <Words
              size="small"
              tone="muted"
              numberOfLines={2}
              className="text-right"
            >
              {user.fullName}
            </Words>
            <Words size="small" tone="muted" className="text-right">
              {formatDay(today, "EEEE, MMMM d")}
            </Words>
          </View>
          <LockButton />
        </>
      }
    >
      {/* A phone shows it further down, after whoever waits at a chair. */}
      {split && <Introduction />}
      <Loaded reading={useRead("getHome", {}, { polled: true })}>
        {(home) => <Groups home={home} />}
      </Loaded>
    </Page>
  );
}
