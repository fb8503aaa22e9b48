import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Takes Android's back button, outside the navigator, while there is a handler. */
export function useBackButton(handler?: () => void): void {
  const taken = Platform.OS === "android" && handler !== undefined;
  const pressed = useEffectEvent(() => {
    handler?.();
    return true;
  });
  useEffect(() => {
    if (!taken) return undefined;
    const listener = BackHandler.addEventListener("hardwareBackPress", () =>
      pressed(),
    );
    return () => listener.remove();
  }, [taken]);
}
