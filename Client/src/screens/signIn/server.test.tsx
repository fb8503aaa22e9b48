import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import {
  credentialsOf,
  launch,
  receiveLink,
  rememberSignIn,
} from "../../../test/app";
import { request } from "../../services/api/request";
import { keepServer, serverAddress } from "../../services/api/serverAddress";
import { phoneLinkTo } from "../../services/links/phoneLink";
import { useSignIn } from "../../services/signIn";

const STAND_IN = process.env.EXPO_PUBLIC_API_URL!;

const heading = (name: string) => screen.findByRole("heading", { name });
const press = async (name: string) =>
  fireEvent.press(await screen.findByRole("button", { name }));
const linkTo = (url: string) => phoneLinkTo(new URL(url));

/** Another school's server, which notes what it is sent. */
let heard: string[] = [];
let [other, otherName] = ["", ""];
const otherServer = createServer(({ url, headers }, reply) => {
  heard.push(`${url} ${headers.authorization ?? "without a token"}`);
  reply
    .setHeader("Content-Type", "application/json")
    .end(JSON.stringify({ name: otherName }));
});

beforeAll(async () => {
  await new Promise<void>((resolve) =>
    otherServer.listen(0, "127.0.0.1", resolve),
  );
  other = `http://127.0.0.1:${(otherServer.address() as AddressInfo).port}`;
});
afterAll(() => otherServer.close().closeAllConnections());
beforeEach(async () => {
  [heard, otherName] = [[], "Chairtime"];
  process.env.EXPO_PUBLIC_API_URL = "";
  await AsyncStorage.clear();
});
afterEach(() => void (process.env.EXPO_PUBLIC_API_URL = STAND_IN));

test("a build without a server asks once, and takes only an address where Chairtime answers", async () => {
  otherName = "Something else";
  await launch();
  const address = await screen.findByLabelText("Address");
  for (const [typed, answer] of [
    ["my school", /Enter an https address/],
    [other, /No Chairtime server answers/],
    [`${STAND_IN}/app/`, "Sign in with your school e-mail address."],
  ] as const) {
    fireEvent.changeText(address, typed);
    await press("Continue");
    await screen.findByText(answer);
  }

  await launch();
  expect(await screen.findByLabelText("E-mail")).toBeOnTheScreen();
  expect(serverAddress()).toBe(STAND_IN);
});

test("a link to another server does nothing until the user agrees, and then signs out first", async () => {
  await keepServer(STAND_IN);
  await rememberSignIn("student");
  await launch();
  await heading("Home");
  await receiveLink(linkTo(`${other}/app/link#token=theirs`));
  expect(await screen.findByText(other)).toBeOnTheScreen();
  await press("No");
  expect([serverAddress(), heard]).toEqual([STAND_IN, []]);
  expect(await heading("Home")).toBeOnTheScreen();

  await receiveLink(linkTo(`${other}/app/link#token=theirs`));
  await press("Use it");
  await screen.findByRole("button", { name: "Sign in here" });
  expect([serverAddress(), useSignIn.getState().token]).toEqual([other, null]);
  expect(heard).toEqual(["/app/manifest.webmanifest without a token"]);
});

test("a build with its own server follows no link to another", async () => {
  process.env.EXPO_PUBLIC_API_URL = STAND_IN;
  await launch({ link: linkTo(`${other}/app/link#token=theirs`) });

  expect(await heading("This link cannot be opened")).toBeOnTheScreen();
  expect(
    screen.queryByRole("button", { name: /Use it|Sign in here/ }),
  ).toBeNull();
});

test("a record's link on a new installation leads through the server and the sign-in to the record", async () => {
  await keepServer(STAND_IN);
  await rememberSignIn("student");
  const [own] = (await request("listCases", {})).items;
  // The keychain outlives the installation.
  await AsyncStorage.clear();
  await launch({ link: linkTo(`${STAND_IN}/app/cases/${own!.id}`) });
  await press("Use it");
  const { email, password } = credentialsOf("student");
  fireEvent.changeText(await screen.findByLabelText("E-mail"), email);
  fireEvent.changeText(screen.getByLabelText("Password"), password);
  await press("Sign in");

  expect(await heading(own!.caseCode)).toBeOnTheScreen();
});
