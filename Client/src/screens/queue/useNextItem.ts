import { useContext, useEffect, useRef } from "react";
import { usePanes } from "../../routes/panes";
import { OnScreenContext } from "../../services/api/reads";
import { useWriteCount } from "../../services/api/useWrite";
import type { QueueItem } from "./queueItems";

/**
 * On a tablet, opens the first item whenever the user or an item arrives with none open, and the next once this user has decided the open one.
 * An item that someone else decided stays open, so that a tap meant for it cannot land on another.
 */
export function useNextItem(items: QueueItem[] | undefined): void {
  const { split, side, depth, isOpen, restart, back } = usePanes();
  const [onScreen, writes] = [useContext(OnScreenContext), useWriteCount()];
  const seen = useRef({ writes, place: 0, started: false });

  useEffect(() => {
    if (!split || side !== "list" || !items) return;
    const decided = writes !== seen.current.writes;
    seen.current.writes = writes;
    const place = items.findIndex(({ to }) => isOpen(to));
    if (place >= 0) seen.current.place = place;
    if (!onScreen || items.length === 0) seen.current.started = false;
    if (!onScreen) return;

    const next = items[seen.current.place] ?? items[0];
    const starting = !seen.current.started && depth === 0;
    seen.current.started = items.length > 0;
    if (starting || (decided && depth === 1 && place < 0)) {
      if (next) restart(next.to);
      else if (depth > 0) back();
    }
  });
}
