import { fireEvent, screen } from "@testing-library/react-native";
import { hide } from "expo-splash-screen";
import { launch, rememberSignIn } from "../../../test/app";

let mockBroken: "provider" | "lock" | "tabs" | null = null;
function mockBreakable(part: typeof mockBroken, path: string) {
  const actual = jest.requireActual(path);
  return {
    ...actual,
    __esModule: true,
    default(props: object) {
      if (mockBroken === part) throw new Error(`A fault in the ${part}`);
      return actual.default(props);
    },
  };
}
jest.mock("../../provider/LookProvider", () =>
  mockBreakable("provider", "../../provider/LookProvider"),
);
jest.mock("../lock/Lockable", () => mockBreakable("lock", "../lock/Lockable"));
jest.mock("../../routes/RoleTabs", () =>
  mockBreakable("tabs", "../../routes/RoleTabs"),
);
jest.mock("expo-splash-screen", () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(),
}));

const press = async (name: string) =>
  fireEvent.press(await screen.findByRole("button", { name }));

beforeEach(() => {
  // React reports what a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  jest.mocked(hide).mockClear();
});

test.each(["provider", "lock"] as const)(
  "a fault in the %s at the start lifts the splash screen and offers another try",
  async (part) => {
    mockBroken = part;
    await launch();
    expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();
    expect(hide).toHaveBeenCalled();

    mockBroken = null;
    await press("Try again");
    expect(await screen.findByLabelText("E-mail")).toBeOnTheScreen();
  },
);

test("a fault that comes back at each try can be left by signing out", async () => {
  mockBroken = "tabs";
  await rememberSignIn("student");
  await launch();
  await press("Try again");
  await press("Sign out");

  expect(await screen.findByLabelText("E-mail")).toBeOnTheScreen();
});
