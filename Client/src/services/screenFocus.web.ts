import { type RefObject, useEffect } from "react";
import type { View } from "react-native";
import "./focusRing.css";

/** Takes the keyboard to a screen as it opens, and back to whatever opened it as it closes. */
export function useScreenFocus(screen: RefObject<View | null>): void {
  useEffect(() => {
    const element = screen.current as unknown as HTMLElement;
    const opener = document.activeElement as HTMLElement | null;
    if (!element.contains(opener)) element.focus({ preventScroll: true });
    return () => {
      if (document.activeElement === document.body)
        opener?.focus({ preventScroll: true });
    };
  }, [screen]);
}
