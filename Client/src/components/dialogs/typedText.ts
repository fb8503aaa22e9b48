import { createContext, useContext, useEffect } from "react";

/** A dialog counts its fields that hold unsaved text. */
export const TypedTextContext = createContext<(change: 1 | -1) => void>(
  () => undefined,
);

/** Has the dialog around this field, if there is one, ask before it closes. */
export function useTypedText(unsaved: boolean): void {
  const count = useContext(TypedTextContext);
  useEffect(() => {
    if (!unsaved) return undefined;
    count(1);
    return () => count(-1);
  }, [unsaved, count]);
}
