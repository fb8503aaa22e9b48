import Constants from "expo-constants";
import type { ReactElement } from "react";
import { View } from "react-native";
import LinkRow from "../../components/cards/LinkRow";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import Icon from "../../components/icons/Icon";
import Page from "../../components/layout/Page";
import Words from "../../components/text/Words";
import { useViewer } from "../../provider/viewer";
import { signOut } from "../../services/signOut";
import { personDetail } from "../../services/wording";
import { t } from "../../translations/i18n";
import { usePanes } from "../../routes/panes";

export default function More(): ReactElement {
  const { user, role, school } = useViewer();
  const { split } = usePanes();
  return (
    <Page title={t("More")}>
      <RowGroup>
        <View className="flex-row items-center gap-3 p-4">
          <Icon name="accountCircle" size={56} />
          <View className="flex-1">
            <Words size="heading">{user.fullName}</Words>
            <Words size="small" tone="mutedOnCard">
              {personDetail(user)}
            </Words>
            <Words size="small" tone="mutedOnCard">
              {school.name}
            </Words>
          </View>
        </View>
        <LinkRow
          icon="shieldAccountOutline"
          title={t("Profile and privacy")}
          to={{ name: "Profile" }}
        />
      </RowGroup>
      <RowGroup title={t("School")}>
        {!split && role === "preceptor" && (
          <LinkRow
            icon="viewGridOutline"
            title={t("Chairs")}
            to={{ name: "TodaysChairs" }}
          />
        )}
        {!split && role === "admin" && (
          <LinkRow
            icon="clipboardCheckOutline"
            title={t("Queue")}
            to={{ name: "WholeQueue" }}
          />
        )}
        {!split && role !== "student" && (
          <LinkRow
            icon="accountGroupOutline"
            title={t("Students")}
            to={{ name: "ClassProgress" }}
          />
        )}
        <LinkRow
          icon="clipboardTextOutline"
          title={t("Evaluations")}
          to={{ name: "Evaluations" }}
        />
        <LinkRow
          icon="bellOutline"
          title={t("Notices")}
          to={{ name: "Notices" }}
        />
        {role === "student" && (
          <LinkRow
            icon="airplane"
            title={t("Time away")}
            to={{ name: "TimeAway" }}
          />
        )}
        {role === "preceptor" && (
          <LinkRow
            icon="sync"
            title={t("Rotations")}
            to={{ name: "Rotations" }}
          />
        )}
        {role === "preceptor" && (
          <LinkRow
            icon="printerOutline"
            title={t("Day sheet")}
            to={{ name: "DaySheet" }}
          />
        )}
        <LinkRow
          icon="calendarExportOutline"
          title={t("Add to my calendar")}
          to={{ name: "CalendarFeed" }}
        />
      </RowGroup>
      <RowGroup title={t("App")}>
        <LinkRow
          icon="themeLightDark"
          title={t("Appearance")}
          to={{ name: "Appearance" }}
        />
        <LinkRow
          icon="lockOutline"
          title={t("Change password")}
          to={{ name: "Password" }}
        />
        <LinkRow
          icon="scaleBalance"
          title={t("Licences")}
          to={{ name: "Licences" }}
        />
        <Row icon="logout" title={t("Sign out")} onPress={signOut} />
      </RowGroup>
      <Words size="small" tone="muted" className="text-center">
        {t("Chairtime {{version}}", {
          version: Constants.expoConfig?.version ?? "",
        })}
      </Words>
    </Page>
  );
}
