import Constants from "expo-constants";
import type { ReactElement } from "react";
import { View } from "react-native";
import SignOutRow from "../../components/buttons/SignOutRow";
import LinkRow from "../../components/cards/LinkRow";
import RowGroup from "../../components/cards/RowGroup";
import Icon from "../../components/icons/Icon";
import Page from "../../components/layout/Page";
import Words from "../../components/text/Words";
import { useViewer } from "../../provider/viewer";
import { personDetail } from "../../services/wording";
import { t } from "../../translations/i18n";
import { usePanes } from "../../routes/panes";
import SharedDeviceRows from "../lock/SharedDeviceRows";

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
      <SharedDeviceRows />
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
        {role !== "admin" && (
          <LinkRow
            icon="contentSaveOutline"
            title={t("Drafts on this device")}
            to={{ name: "Drafts" }}
          />
        )}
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
        <SignOutRow />
      </RowGroup>
      <Words size="small" tone="muted" className="text-center">
        {t("Chairtime {{version}}", {
          version: Constants.expoConfig?.version ?? "",
        })}
      </Words>
    </Page>
  );
}
