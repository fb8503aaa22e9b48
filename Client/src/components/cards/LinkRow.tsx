import { memo, type ReactElement, useCallback } from "react";
import { usePanes } from "../../routes/panes";
import type { Destination } from "../../routes/screenMap";
import Row, { type RowProps } from "./Row";

/** Opening a screen then redraws only the rows that gain or lose the mark. */
const SteadyRow = memo(Row);

/** A row that opens a screen, and is marked while that screen shows beside it. */
export default function LinkRow({
  to,
  ...row
}: Omit<RowProps, "onPress" | "current"> & { to: Destination }): ReactElement {
  const { open, isOpen } = usePanes();
  const onPress = useCallback(() => open(to), [open, to]);
  return <SteadyRow {...row} current={isOpen(to)} onPress={onPress} />;
}
