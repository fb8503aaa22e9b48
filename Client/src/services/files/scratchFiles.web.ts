/** A browser makes no copies of the files that are picked. */
export function sweepScratchFiles(): () => void {
  return () => undefined;
}
