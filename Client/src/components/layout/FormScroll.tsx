import {
  createContext,
  type ReactElement,
  type RefObject,
  useCallback,
  useRef,
} from "react";
import { ScrollView, type ScrollViewProps, type View } from "react-native";

const GATHER_MS = 30;
const MARGIN = 12;

/** Lets a field ask to be scrolled into view. */
export const RevealContext = createContext<(field: View) => void>(
  () => undefined,
);

/** Scrolls to the topmost of the fields that were refused together. */
export default function FormScroll(props: ScrollViewProps): ReactElement {
  const [scroll, content, tops] = [
    useRef<ScrollView>(null),
    useRef<View>(null),
    useRef<number[]>([]),
  ];
  const reveal = useCallback(
    (field: View): void => {
      if (!content.current) return;
      field.measureLayout(content.current, (_, top) => {
        if (tops.current.push(top) > 1) return;
        setTimeout(
          () =>
            scroll.current?.scrollTo({
              y: Math.min(...tops.current.splice(0)) - MARGIN,
              animated: false,
            }),
          GATHER_MS,
        );
      });
    },
    [scroll, content, tops],
  );
  return (
    <RevealContext value={reveal}>
      <ScrollView
        ref={scroll}
        innerViewRef={content as RefObject<View>}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </RevealContext>
  );
}
