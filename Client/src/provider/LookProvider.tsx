import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import ColorScope from "./ColorScope";
import { FONT_FILES } from "./fontFiles";
import { paperTheme, useColors, useScheme } from "./theme";

export default function LookProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [scheme, { page }] = [useScheme(), useColors()];
  const still = useReducedMotion();
  const theme = useMemo(() => paperTheme(scheme, still), [scheme, still]);
  const [loaded, failure] = useFonts(FONT_FILES);
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <ColorScope>
      {/* PaperProvider would override `animation.scale`, and nothing here uses its portals. */}
      <ThemeProvider theme={theme}>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        <View className="flex-1 bg-page">
          {(loaded || failure) && children}
        </View>
      </ThemeProvider>
    </ColorScope>
  );
}
