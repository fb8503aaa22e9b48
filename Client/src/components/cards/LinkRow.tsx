import type { ReactElement } from "react";
import { usePanes } from "../../routes/panes";
import type { Destination } from "../../routes/screenMap";
import Row, { type RowProps } from "./Row";

/** A row that opens a screen, and is marked while that screen shows beside it. */
export default function LinkRow({
  to,
  ...row
}: Omit<RowProps, "onPress" | "current"> & { to: Destination }): ReactElement {
  const { open, isOpen } = usePanes();
  return <Row {...row} current={isOpen(to)} onPress={() => open(to)} />;
}
