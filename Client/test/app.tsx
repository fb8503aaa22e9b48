import type { Role } from "@chairtime/contract";
import {
  act,
  cleanupAsync,
  configure,
  render,
} from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { Dimensions, Linking } from "react-native";
import App from "../src/App";
import { queryClient } from "../src/services/api/queryClient";
import { request } from "../src/services/api/request";
import { beginSignIn, endSignIn, useSignIn } from "../src/services/signIn";

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1280, height: 800 };

configure({ asyncUtilTimeout: 30_000 });

const linkListeners = new Set<(event: { url: string }) => void>();
jest.mocked(Linking.addEventListener).mockImplementation((_, listener) => {
  linkListeners.add(listener);
  return { remove: () => linkListeners.delete(listener) } as never;
});

// A pending clean-up of the cache would keep Jest from ending.
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  ...defaults,
  queries: { ...defaults.queries, gcTime: Infinity },
});

// Replies come from a real server and animations run on real timers, so updates cannot all fall inside `act`.
beforeEach(
  () => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }),
);

afterEach(async () => {
  await cleanupAsync();
  await endSignIn();
});

export function credentialsOf(role: Role): { email: string; password: string } {
  return {
    email: `${role}@harborpoint.example`,
    password: process.env.SAMPLE_PASSWORD ?? "",
  };
}

/** Leaves a sign-in in the keychain, as an earlier run of the app would. `request` then acts as that user. */
export async function rememberSignIn(role: Role): Promise<void> {
  await beginSignIn(await request("login", { body: credentialsOf(role) }), {
    ownDevice: true,
  });
}

/** Starts the app cold, with nothing but what the device has stored. */
export async function launch({
  size = PHONE,
  link = null as string | null,
} = {}): Promise<void> {
  await cleanupAsync();
  queryClient.clear();
  useSignIn.setState(useSignIn.getInitialState());
  const metrics = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
  jest.mocked(getLinkingURL).mockReturnValue(link);
  render(<App />);
  await act(async () => {});
}

/** As when a link is tapped in another app while this one runs. */
export async function receiveLink(url: string): Promise<void> {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  await act(async () => linkListeners.forEach((listener) => listener({ url })));
}
