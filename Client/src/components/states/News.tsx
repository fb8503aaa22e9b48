import { type ReactElement, useState } from "react";
import { Platform, View } from "react-native";
import { useSpoken } from "../../services/useSpoken";
import Words from "../text/Words";

/** Tells a screen reader of the lines that arrive after the first showing, which others see appear on the screen. */
export default function News({
  lines,
}: {
  lines: { id: string; text: string }[];
}): ReactElement | null {
  const [{ known, latest }, setHeard] = useState({
    known: lines.map(({ id }) => id),
    latest: "",
  });
  const fresh = lines.filter(({ id }) => !known.includes(id));
  if (fresh.length > 0)
    setHeard({
      known: [...known, ...fresh.map(({ id }) => id)],
      latest: fresh.map(({ text }) => text).join(". "),
    });
  useSpoken(latest);
  return Platform.OS === "web" ? (
    <View role="log" className="absolute size-px overflow-hidden">
      <Words>{latest}</Words>
    </View>
  ) : null;
}
