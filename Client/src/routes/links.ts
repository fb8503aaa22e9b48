import type { Role } from "@chairtime/contract";
import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from "@react-navigation/native";
import { currentLink } from "../services/links/incomingLink";
import { parseMailedLink } from "../services/links/mailedLink";
import { APP_SCHEME, otherServerOf } from "../services/links/phoneLink";
import { type Destination, DETAILS, TABS, tabsFor } from "./screenMap";

export function linkingFor(role: Role): LinkingOptions<ParamListBase> {
  const screens = tabsFor(role).map((tab) => {
    const details = Object.entries(DETAILS).map(([name, detail]) => [
      name,
      detail.tab === tab ? detail.path : `${tab.toLowerCase()}/${detail.path}`,
    ]);
    return [
      tab,
      {
        initialRouteName: "List",
        screens: { List: TABS[tab].path, ...Object.fromEntries(details) },
      },
    ];
  });
  return {
    prefixes: [APP_SCHEME],
    config: { path: "app", screens: Object.fromEntries(screens) },
    // A link that came before sign-in still counts once the user is in.
    getInitialURL: currentLink,
    filter: (url) => !parseMailedLink(url) && !otherServerOf(url),
    // Without its slash, Home would lie outside the service worker's scope and not reload offline.
    getPathFromState: (state, config) =>
      getPathFromState(state, config).replace(/^\/app(?=$|\?)/, "/app/"),
    getStateFromPath: (path, config) =>
      getStateFromPath(path, config) ??
      getStateFromPath(`/app/${DETAILS.Missing.path}`, config),
  };
}

const RECORD_SCREENS = {
  sessions: "Session",
  cases: "Case",
  entries: "Entry",
  evaluations: "Evaluation",
  portfolio: "PortfolioEntry",
} as const;

const PLAIN_SCREENS: Partial<Record<string, Destination>> = {
  profile: { name: "Profile" },
  "deletion-requests": { name: "DeletionRequests" },
};

/** The screen for a notice's link, if it has one. */
export function destinationOf(link: string): Destination | undefined {
  const [, kind = "", id] = link.split("/");
  return id && kind in RECORD_SCREENS
    ? {
        name: RECORD_SCREENS[kind as keyof typeof RECORD_SCREENS],
        params: { id },
      }
    : PLAIN_SCREENS[kind];
}
