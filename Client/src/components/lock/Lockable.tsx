import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useState,
} from "react";
import { Platform, View, type ViewStyle } from "react-native";
import { create } from "zustand";
import { noteActivity, useLock, useLocked } from "../../services/lock/lock";

export const LockScreenContext = createContext<ReactNode>(null);

const OnTopContext = createContext(true);

/** Whether no dialog lies over the caller's layer. */
export function useOnTop(): boolean {
  return useContext(OnTopContext);
}

let layersMade = 0;
const useLayers = create<{ open: number[] }>(() => ({ open: [] }));

function useIsTopLayer(): boolean {
  const [layer] = useState(() => ++layersMade);
  useLayoutEffect(() => {
    useLayers.setState(({ open }) => ({ open: [...open, layer] }));
    return () =>
      useLayers.setState(({ open }) => ({
        open: open.filter((each) => each !== layer),
      }));
  }, [layer]);
  return useLayers(({ open }) => layer >= Math.max(...open));
}

/**
 * One layer of the screen: the app, or a dialog over it. Locking hides each but keeps it mounted, with what was typed.
 * The topmost shows the lock screen, since nothing else can be drawn over a platform's modal.
 */
export default function Lockable({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [locked, isTop, lockScreen] = [
    useLocked(),
    useIsTopLayer(),
    useContext(LockScreenContext),
  ];
  const away = useLock((state) => state.away && state.record !== null);
  // On a device, a modal loses its layout with its parent's, so the layers under a dialog only turn invisible.
  const hidden: ViewStyle =
    isTop || Platform.OS === "web"
      ? { display: "none" }
      : { opacity: 0, pointerEvents: "none" };
  return (
    <View className="flex-1" onTouchStart={noteActivity}>
      <View
        collapsable={false}
        aria-hidden={locked}
        style={[{ flex: 1 }, locked && hidden]}
      >
        <OnTopContext value={isTop}>{children}</OnTopContext>
      </View>
      {(locked || away) && (
        <View testID="cover" className="absolute inset-0 bg-page">
          {locked && isTop && lockScreen}
        </View>
      )}
    </View>
  );
}
