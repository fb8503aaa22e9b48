import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { NavigationContainer, useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { Platform, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import TabBadge from "../components/cards/TabBadge";
import Icon, { type IconName } from "../components/icons/Icon";
import News from "../components/states/News";
import Placeholder from "../components/states/Placeholder";
import Words from "../components/text/Words";
import {
  navigationTheme,
  TAB_BAR_HEIGHT,
  useColors,
  useScheme,
} from "../provider/theme";
import { useViewer } from "../provider/viewer";
import CaseList from "../screens/cases/CaseList";
import Home from "../screens/home/Home";
import More from "../screens/more/More";
import Planning from "../screens/planning/Planning";
import OwnProgress from "../screens/progress/OwnProgress";
import Chairs from "../screens/board/Chairs";
import ClassProgress from "../screens/classProgress/ClassProgress";
import Queue from "../screens/queue/Queue";
import { queueCount } from "../screens/queue/queueItems";
import { useRead } from "../services/api/reads";
import { useSplit } from "./panes";
import Schedule from "../screens/schedule/Schedule";
import { t } from "../translations/i18n";
import { dots } from "../services/wording";
import { linkingFor } from "./links";
import { newsOf } from "./newsOf";
import { type TabName, TABLET_ONLY_TABS, tabsFor } from "./screenMap";
import TabStack, { type TabStackProps } from "./TabStack";

const Tabs = createBottomTabNavigator();
const TAB_WIDTH = 150;

function idle(icon: IconName, title: string): () => ReactElement {
  return function Idle() {
    return <Placeholder icon={icon} title={title} />;
  };
}

const CONTENTS: Record<
  TabName,
  TabStackProps & { icons: [IconName, IconName] }
> = {
  Home: { List: Home, icons: ["homeOutline", "home"] },
  Schedule: { List: Schedule, icons: ["calendarOutline", "calendar"] },
  Chairs: { List: Chairs, icons: ["viewGridOutline", "viewGrid"] },
  Queue: {
    List: Queue,
    Idle: idle("clipboardCheckOutline", t("Choose something to see it here")),
    icons: ["clipboardCheckOutline", "clipboardCheck"],
  },
  Cases: {
    List: CaseList,
    Idle: idle("toothOutline", t("Choose a case")),
    icons: ["toothOutline", "tooth"],
  },
  Progress: { List: OwnProgress, icons: ["chartBoxOutline", "chartBox"] },
  Students: {
    List: ClassProgress,
    icons: ["accountGroupOutline", "accountGroup"],
  },
  Planning: {
    List: Planning,
    Idle: idle("calendarEditOutline", t("Choose a task")),
    icons: ["calendarEditOutline", "calendarEdit"],
  },
  More: {
    List: More,
    Idle: idle(
      "dotsHorizontalCircleOutline",
      t("Choose something to see it here"),
    ),
    icons: ["dotsHorizontalCircleOutline", "dotsHorizontalCircle"],
  },
};

/** A browser leaves the other tabs behind this one, where the Tab key would still reach their buttons. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  const inert = !useIsFocused();
  return (
    <View
      role="main"
      className="flex-1"
      {...(Platform.OS === "web" && { inert })}
    >
      {children}
    </View>
  );
}

export default function RoleTabs(): ReactElement {
  const { role } = useViewer();
  const [scheme, { accent }, { bottom }, { width }] = [
    useScheme(),
    useColors(),
    useSafeAreaInsets(),
    useWindowDimensions(),
  ];
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);
  const linking = useMemo(() => linkingFor(role), [role]);
  const tabs = tabsFor(role);
  const folded = useSplit() ? [] : TABLET_ONLY_TABS[role];
  const home = useRead("getHome", {}, { polled: true }).data;
  // A student's own requests wait for someone else.
  const waiting = home
    ? queueCount(home) - (role === "student" ? home.requests.count : 0)
    : 0;
  const counts: Partial<Record<string, number>> = {
    [role === "student" || folded.includes("Queue") ? "Home" : "Queue"]:
      waiting,
    Chairs: home?.calls.length,
    More: home?.notices.count,
  };

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (options) => dots(options?.title, "Chairtime"),
      }}
    >
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarHideOnKeyboard: true,
          tabBarLabelPosition: "below-icon",
          tabBarAccessibilityLabel: counts[route.name]
            ? `${t(route.name)}, ${counts[route.name]}`
            : t(route.name),
          tabBarItemStyle: folded.includes(route.name as TabName) && {
            display: "none",
          },
          tabBarStyle: {
            height: TAB_BAR_HEIGHT + bottom,
            paddingTop: 2,
            paddingHorizontal: Math.max(
              0,
              (width - (tabs.length - folded.length) * TAB_WIDTH) / 2,
            ),
          },
          tabBarIcon: ({ focused }) => (
            <>
              <Icon
                name={CONTENTS[route.name as TabName].icons[focused ? 1 : 0]}
                size={24}
                color={accent}
              />
              <TabBadge count={counts[route.name]} />
            </>
          ),
          tabBarLabel: ({ focused }) => (
            <Words
              size={focused ? "tinyStrong" : "tiny"}
              tone="accent"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={{ maxWidth: TAB_WIDTH }}
            >
              {t(route.name)}
            </Words>
          ),
        })}
      >
        {tabs.map((tab) => (
          <Tabs.Screen key={tab} name={tab}>
            {() => (
              <Scene>
                <TabStack {...CONTENTS[tab]} title={t(tab)} />
              </Scene>
            )}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      {home && <News lines={newsOf(home, role)} />}
    </NavigationContainer>
  );
}
