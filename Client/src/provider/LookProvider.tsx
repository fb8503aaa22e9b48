import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { View } from "react-native";
import { PaperProvider } from "react-native-paper";
import ColorScope from "./ColorScope";
import { FONT_FILES } from "./fontFiles";
import { paperTheme, useColors, useScheme } from "./theme";

export default function LookProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [scheme, { page }] = [useScheme(), useColors()];
  const theme = useMemo(() => paperTheme(scheme), [scheme]);
  const [loaded, failure] = useFonts(FONT_FILES);
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <ColorScope>
      <PaperProvider theme={theme}>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        <View className="flex-1 bg-page">
          {(loaded || failure) && children}
        </View>
      </PaperProvider>
    </ColorScope>
  );
}
