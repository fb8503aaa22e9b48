import { vars } from "nativewind";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import palette from "./palette.json";
import { useScheme } from "./theme";

const VARIABLES = { light: vars(palette.light), dark: vars(palette.dark) };

/** Gives the colour classes their values. A modal needs its own, since a browser puts it outside the app's root. */
export default function ColorScope({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <View className="flex-1" style={VARIABLES[useScheme()]}>
      {children}
    </View>
  );
}
