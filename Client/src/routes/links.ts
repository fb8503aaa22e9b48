import type { Role } from "@chairtime/contract";
import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from "@react-navigation/native";
import { currentLink } from "../services/links/incomingLink";
import { parseMailedLink } from "../services/links/mailedLink";
import { APP_SCHEME, otherServerOf } from "../services/links/phoneLink";
import { type Destination, DETAILS, TABS, tabsFor } from "./screenMap";

/** React Navigation drops Home's closing slash, which would put it outside the service worker's scope. */
function inScope(path: string): string {
  return path.replace(/^\/app(?=$|\?)/, "/app/");
}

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
    getPathFromState: (state, config) =>
      inScope(getPathFromState(state, config)),
    getStateFromPath(path, config) {
      const state =
        getStateFromPath(path, config) ??
        getStateFromPath(`/app/${DETAILS.Missing.path}`, config);
      // The navigator writes this path back to the address bar.
      const route = state && findFocusedRoute(state);
      if (route?.path) Object.assign(route, { path: inScope(route.path) });
      return state;
    },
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
