import { MINUTE_MS } from "@chairtime/contract";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import {
  AppState,
  type AppStateStatus,
  DeviceEventEmitter,
  Modal,
  StyleSheet,
} from "react-native";
import { credentialsOf, launch } from "../../../test/app";
import { unlockWithPassword } from "../../services/lock/unlock";

const { email, password } = credentialsOf("student");
const realNow = Date.now;
let minutesAhead = 0;

const heading = (name: string) => screen.findByRole("heading", { name });
const press = async (name: string) =>
  fireEvent.press(await screen.findByRole("button", { name }));
const pressBack = () =>
  act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

async function becomeApp(state: AppStateStatus): Promise<void> {
  for (const [event, listener] of jest.mocked(AppState.addEventListener).mock
    .calls)
    if (event === "change") await act(async () => listener(state));
}

async function signInShared(link: string | null = null): Promise<void> {
  await launch({ link });
  fireEvent.press(
    await screen.findByRole("checkbox", { name: /my own device/ }),
  );
  fireEvent.changeText(screen.getByLabelText("E-mail"), email);
  fireEvent.changeText(screen.getByLabelText("Password"), password);
  await press("Sign in");
}

async function unlock(): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText("Password"), password);
  await press("Unlock");
}

beforeEach(() => {
  minutesAhead = 0;
  Date.now = () => realNow() + minutesAhead * MINUTE_MS;
});
afterEach(() => void (Date.now = realNow));

test("a shared device is covered in the background, locked on a late return, and keeps its form from the back button", async () => {
  await signInShared("chairtime://app/password");
  fireEvent.changeText(
    await screen.findByLabelText("New password"),
    "half typed",
  );
  await becomeApp("background");
  expect(screen.getByTestId("cover")).toBeOnTheScreen();
  minutesAhead = 15;
  await becomeApp("active");

  expect(screen.getByRole("heading", { name: "Locked" })).toBeOnTheScreen();
  expect(screen.queryByLabelText("New password")).toBeNull();
  await pressBack();
  await unlock();
  expect(await screen.findByLabelText("New password")).toHaveDisplayValue(
    "half typed",
  );
  expect(screen.queryByText("Discard your changes?")).toBeNull();
});

test("typing counts as use, and an open dialog neither shows nor closes while locked", async () => {
  await signInShared("chairtime://app/password");
  const field = await screen.findByLabelText("New password");
  minutesAhead = 10;
  fireEvent(field, "change", { nativeEvent: { text: "half typed" } });
  fireEvent.changeText(field, "half typed");
  minutesAhead = 20;
  await becomeApp("active");
  await press("Back");
  await heading("Discard your changes?");

  minutesAhead = 26;
  await becomeApp("active");
  expect(screen.queryAllByRole("heading")).toEqual([]);
  // A device draws the dialog in a window of its own, while here it lies inside the hidden app.
  const dialog = screen
    .UNSAFE_getAllByType(Modal)
    .find(({ props }) => props.visible)!;
  const anywhere = { includeHiddenElements: true };
  for (let above = dialog.parent; above; above = above.parent)
    expect(StyleSheet.flatten(above.props.style)?.display).not.toBe("none");
  await act(async () => dialog.props.onRequestClose());
  const lock = within(dialog);
  expect(lock.getByText("Locked", anywhere)).toBeTruthy();
  await act(() => unlockWithPassword(password));
  expect(await heading("Discard your changes?")).toBeOnTheScreen();
});

test("a shared sign-in ends with the app", async () => {
  await signInShared();
  await heading("Home");
  await launch();

  expect(
    await screen.findByRole("button", { name: "Sign in" }),
  ).toBeOnTheScreen();
});
