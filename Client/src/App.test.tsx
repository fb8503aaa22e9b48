import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import {
  credentialsOf,
  launch,
  receiveLink,
  rememberSignIn,
  TABLET,
} from "../test/app";
import { request } from "./services/api/request";

const storedToken = () => getItemAsync("chairtime.signIn");
const heading = (name: string) => screen.findByRole("heading", { name });
const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole("button", { name }));

async function typeSignIn(): Promise<void> {
  const { email, password } = credentialsOf("student");
  fireEvent.changeText(await screen.findByLabelText("E-mail"), email);
  fireEvent.changeText(screen.getByLabelText("Password"), password);
  await press("Sign in");
  await heading("Home");
}

describe("signing in", () => {
  test("keeps the token in the keychain alone, and outlasts a restart", async () => {
    await launch();
    await typeSignIn();
    const { token } = JSON.parse((await storedToken())!);
    expect(token).toEqual(expect.any(String));
    expect(
      JSON.stringify(
        await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
      ),
    ).not.toContain(token);

    await launch();
    expect(await screen.findByText(/Ana Moreno/)).toBeOnTheScreen();
  });

  test("on a shared device stores nothing", async () => {
    await launch();
    fireEvent.press(
      await screen.findByRole("checkbox", { name: /my own device/ }),
    );
    await typeSignIn();

    expect(await storedToken()).toBeNull();
  });

  test("ends at a 401, and the keychain is emptied", async () => {
    await rememberSignIn("student");
    await launch();
    await screen.findByText("All notices");
    await request("logout", {});
    fireEvent.press(screen.getByLabelText("Cases"));

    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
    await waitFor(async () => expect(await storedToken()).toBeNull());
  });
});

describe("navigation", () => {
  test.each([
    ["student", ["Cases", "Progress"]],
    ["preceptor", ["Queue", "Cases"]],
    ["admin", ["Cases", "Planning"]],
  ] as const)(
    "gives the %s's phone the tabs %j, and no other role's",
    async (role, own) => {
      await rememberSignIn(role);
      await launch();
      await screen.findByText("All notices");

      const tabs = screen.getAllByLabelText(
        /^(Home|Schedule|Chairs|Queue|Cases|Progress|Students|Planning|More)(, \d+)?$/,
      );
      expect(
        tabs.map(({ props }) => props.accessibilityLabel.split(",")[0]),
      ).toEqual(["Home", "Schedule", ...own, "More"]);
    },
  );

  test("pushes a detail over its list on a phone", async () => {
    await rememberSignIn("admin");
    await launch({ link: "chairtime://app/planning" });
    await press("Closures");
    await heading("Closures");
    expect(screen.queryByRole("heading", { name: "Planning" })).toBeNull();

    await press("Back");
    expect(await heading("Planning")).toBeOnTheScreen();
  });

  test("shows a detail beside its list on a tablet", async () => {
    await rememberSignIn("admin");
    await launch({ size: TABLET, link: "chairtime://app/planning" });
    await press("Closures");
    await heading("Closures");

    expect(screen.getByRole("heading", { name: "Planning" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Back" })).toBeNull();
  });
});

describe("a chairtime:// link", () => {
  test("that starts the app opens its screen", async () => {
    await rememberSignIn("student");
    const [own] = (await request("listCases", {})).items;
    await launch({ link: `chairtime://app/cases/${own!.id}` });

    expect(await heading(own!.caseCode)).toBeOnTheScreen();
  });

  test("that reaches the running app opens its screen", async () => {
    await rememberSignIn("student");
    await launch();
    await heading("Home");
    await receiveLink("chairtime://app/time-away");

    expect(await heading("Time away")).toBeOnTheScreen();
  });

  test("to another role's screen is not available", async () => {
    await rememberSignIn("student");
    await launch({ link: "chairtime://app/sessions/new" });

    expect(await screen.findByText("Not available")).toBeOnTheScreen();
  });

  test("from a sign-in mail waits for a tap", async () => {
    await launch();
    await receiveLink("chairtime://app/link#token=long-since-used");
    await press("Sign in here");

    expect(
      await screen.findByText(/already used or has expired/),
    ).toBeOnTheScreen();
  });
});
