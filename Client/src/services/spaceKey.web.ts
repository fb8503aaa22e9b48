function toggle(event: KeyboardEvent): void {
  const { target } = event;
  if (
    event.key !== " " ||
    !(target instanceof HTMLElement) ||
    !target.matches("[role=checkbox], [role=radio]")
  )
    return;
  event.preventDefault();
  target.click();
}

/** React Native Web lets the space bar press only buttons, though checkboxes and radios should answer it too. */
export function letSpaceToggle(): (() => void) | undefined {
  addEventListener("keydown", toggle, true);
  return () => removeEventListener("keydown", toggle, true);
}
