import type { ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import Words from "../text/Words";

/** From here a title leaves no room beside it on a phone. */
const LARGE_TEXT = 1.3;

interface Props {
  title: string;
  actions?: ReactNode;
  /** For content that scrolls by itself. */
  fixed?: boolean;
  children: ReactNode;
}

/** The first screen of a tab. */
export default function Page({
  title,
  actions,
  fixed,
  children,
}: Props): ReactElement {
  const largeText = useWindowDimensions().fontScale >= LARGE_TEXT;
  return (
    <View className="flex-1">
      <View
        className={`min-h-16 flex-row items-center justify-between gap-2 px-4 py-2 ${largeText ? "flex-wrap" : ""}`}
      >
        <Words
          size="display"
          role="heading"
          aria-level={1}
          className="shrink-0"
        >
          {title}
        </Words>
        <View className="shrink flex-row items-center gap-2">{actions}</View>
      </View>
      {fixed ? (
        <View className="flex-1 gap-2.5 px-4 pb-3">{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow gap-4 px-4 pb-4"
        >
          {children}
        </ScrollView>
      )}
    </View>
  );
}
