import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Words from "../text/Words";

export default function Section({
  title,
  aside,
  children,
}: {
  title?: string;
  aside?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2">
      {title ? (
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Words
            size="heading"
            role="heading"
            aria-level={2}
            className="max-w-full shrink"
          >
            {title}
          </Words>
          {aside ? (
            <Words size="small" tone="muted">
              {aside}
            </Words>
          ) : null}
        </View>
      ) : null}
      {children}
    </View>
  );
}
