// What babel.config.js mends in Paper, as a device gets it.
import { render, screen } from "@testing-library/react-native";
import ActionButton from "./ActionButton";
import ToggleChip from "./ToggleChip";

test("a button's and a chip's label may take as many lines as large text needs", () => {
  render(
    <>
      <ActionButton label="Submit for review" onPress={jest.fn()} />
      <ToggleChip label="Independent" on onPress={jest.fn()} />
    </>,
  );
  for (const label of ["Submit for review", "Independent"])
    expect(screen.getByText(label)).not.toHaveProp("numberOfLines");
});

test.each(["checkbox", "radio"] as const)(
  "a chip that is a %s says whether it is checked",
  (role) => {
    const chip = (on: boolean) => (
      <ToggleChip role={role} label="Monday" on={on} onPress={jest.fn()} />
    );
    render(chip(true));
    expect(screen.getByRole(role, { checked: true })).toBeOnTheScreen();
    screen.rerender(chip(false));
    expect(screen.getByRole(role)).not.toBeChecked();
  },
);
