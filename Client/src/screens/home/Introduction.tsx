import type { Role } from "@chairtime/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import Panel from "../../components/cards/Panel";
import Icon, { type IconName } from "../../components/icons/Icon";
import Section from "../../components/layout/Section";
import Words from "../../components/text/Words";
import { useViewer } from "../../provider/viewer";
import { usePreferences } from "../../services/preferences";
import { t } from "../../translations/i18n";

const POINTS: Record<Role, [IconName, string][]> = {
  student: [
    ["calendarOutline", t("Find a chair in Schedule.")],
    ["toothOutline", t("Log your work in Cases, for a preceptor to sign.")],
    ["chartBoxOutline", t("Progress counts it, and holds your portfolio.")],
  ],
  preceptor: [
    [
      "clipboardCheckOutline",
      t("Queue holds everything that needs your decision."),
    ],
    ["viewGridOutline", t("During clinic, Chairs shows who needs you.")],
    [
      "lockOutline",
      t("Lock a shared tablet when you step away, and sign out under More."),
    ],
  ],
  admin: [
    ["calendarEditOutline", t("Build terms and invite people in Planning.")],
    ["toothOutline", t("Assign patients to students in Cases.")],
    ["homeOutline", t("Whatever gets stuck shows here on Home.")],
  ],
};

export default function Introduction(): ReactElement | null {
  const { user, role } = useViewer();
  const introduced = usePreferences((state) => state.introduced);
  if (introduced.includes(user.id)) return null;
  return (
    <Section title={t("Welcome to Chairtime")}>
      <Panel>
        <View className="flex-row flex-wrap items-center gap-x-6 gap-y-3">
          {POINTS[role].map(([icon, text]) => (
            <View
              key={icon}
              className="shrink grow-[4] basis-[270px] flex-row items-center gap-3"
            >
              <Icon name={icon} />
              <Words className="flex-1">{text}</Words>
            </View>
          ))}
          <View className="grow basis-[140px]">
            <ActionButton
              kind="outline"
              label={t("Got it")}
              onPress={() =>
                usePreferences.setState({
                  introduced: [...introduced, user.id],
                })
              }
            />
          </View>
        </View>
      </Panel>
    </Section>
  );
}
