import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a device's screen reader say each new text. A browser goes by the element's role instead. */
export function useSpoken(text: string | false | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
