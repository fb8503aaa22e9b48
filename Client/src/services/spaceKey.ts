/** A device's own keyboard support covers this. */
export function letSpaceToggle(): (() => void) | undefined {
  return undefined;
}
