import { fireEvent, screen } from "@testing-library/react-native";
import { launch, rememberSignIn } from "../../test/app";

let mockBroken = true;
jest.mock("../screens/appearance/Appearance", () => () => {
  if (mockBroken) throw new Error("A fault in one screen");
  return null;
});
jest.mock("../screens/licences/Licences", () =>
  jest
    .requireActual("react")
    .lazy(() => Promise.reject(new Error("The code did not arrive"))),
);

const CRASHED = "This screen could not be shown";
const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole("button", { name }));

test("a screen that throws, or whose code fails to load, offers a way back and another try", async () => {
  // React reports what a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  await rememberSignIn("student");
  await launch({ link: "chairtime://app/more" });

  await press("Licences");
  expect(await screen.findByText(CRASHED)).toBeOnTheScreen();
  await press("Back");

  await press("Appearance");
  expect(await screen.findByText(CRASHED)).toBeOnTheScreen();
  mockBroken = false;
  await press("Try again");
  expect(screen.queryByText(CRASHED)).toBeNull();
});
