import {
  CommonActions,
  type NavigationAction,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
  StackActions,
} from "@react-navigation/native";
import { createContext, useContext, useMemo } from "react";
import { Dimensions, useWindowDimensions } from "react-native";
import { announce } from "../services/announcements";
import type { Destination, StackParams } from "./screenMap";

/** How a screen moves through its tab, the same whether the tab is split or stacked. */
export interface Panes {
  split: boolean;
  side: "list" | "detail";
  /** How many details are open. */
  depth: number;
  /** From the list it replaces the open detail; from a detail it goes on top. */
  open(to: Destination): void;
  /** Makes it the only open detail. */
  restart(to: Destination): void;
  isOpen(to: Destination): boolean;
  back(): void;
  /** Leaves a saved form without asking, for another screen or the one before. */
  finish(to?: Destination): void;
  firstDetail?: Destination;
  listParams: StackParams["List"];
  setListParams(params: StackParams["List"]): void;
}

export const PanesContext = createContext<Panes | null>(null);

export function usePanes(): Panes {
  const panes = useContext(PanesContext);
  if (!panes) throw new Error("This screen belongs inside a tab.");
  return panes;
}

/** From about a 10-inch tablet, either way up. A phone on its side is wide enough, but too short. */
export function useSplit(): boolean {
  const { width } = useWindowDimensions();
  const screen = Dimensions.get("screen");
  return width >= 768 && Math.min(screen.width, screen.height) >= 600;
}

export function isLeavingAfterSave(action: NavigationAction): boolean {
  return "saved" in action;
}

export type Dispatch = NavigationHelpers<ParamListBase>["dispatch"];
type Moves = Pick<
  Panes,
  "open" | "restart" | "back" | "finish" | "setListParams"
>;

/** Each reads the stack when it is called, so it stays the same function and a memoized row can hold it. */
function movesOf(dispatch: Dispatch, side: Panes["side"]): Moves {
  const restart = (to: Destination): void =>
    dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [state.routes[0], to],
      } as never),
    );
  return {
    restart,
    open: (to) =>
      side === "list"
        ? restart(to)
        : dispatch(StackActions.push(to.name, to.params)),
    back: () => dispatch(StackActions.pop()),
    finish: (to) =>
      dispatch(
        Object.assign(
          to ? StackActions.replace(to.name, to.params) : StackActions.pop(),
          { saved: true },
        ),
      ),
    setListParams: (params) =>
      dispatch(({ routes: [list] }) => ({
        ...CommonActions.setParams(params ?? {}),
        source: list?.key,
      })),
  };
}

function idOf(route?: { params?: object }): string | undefined {
  const { id, kind } = (route?.params ?? {}) as { id?: string; kind?: string };
  return id ?? kind;
}

/** Nearly every row reads this value, so it changes only when the stack does. */
export function usePanesOf(
  routes: NavigationState["routes"],
  dispatch: Dispatch,
  side: Panes["side"],
): Panes {
  const split = useSplit();
  const moves = useMemo(() => movesOf(dispatch, side), [dispatch, side]);
  return useMemo(() => {
    const [list, first] = routes;
    const firstDetail = first as Destination | undefined;
    return {
      ...moves,
      split,
      side,
      depth: routes.length - 1,
      firstDetail,
      isOpen: (to) =>
        side === "list" &&
        split &&
        firstDetail?.name === to.name &&
        idOf(firstDetail) === idOf(to),
      listParams: list?.params,
    };
  }, [moves, routes, split, side]);
}

/** For a form's `onSaved`: says that it worked, and leaves. */
export function useFinish(message: string): (to?: Destination) => void {
  const { finish } = usePanes();
  return (to) => {
    announce(message);
    finish(to);
  };
}
