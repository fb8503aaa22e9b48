import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native";
import { Appearance, Platform, StyleSheet } from "react-native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from "react-native-paper";
import { create } from "zustand";
import { usePreferences } from "../services/preferences";
import palette from "./palette.json";

export type Scheme = keyof typeof palette;
export type Colors = typeof palette.light;
export type ColorName = keyof Colors;

export const TAB_BAR_HEIGHT = 60;
export const PRESSED_SHADE = "rgba(0, 0, 0, 0.2)";
// Registered, so that a browser gets one class and not an inline style on each tile.
export const { SHADOW } = StyleSheet.create({
  SHADOW: { boxShadow: "0 1px 3px rgba(11, 11, 16, 0.2)" },
});

const family = (name: string): string =>
  Platform.OS === "web" ? `${name}, system-ui, sans-serif` : name;
export const FONTS = {
  body: family("RobotoRegular"),
  strong: family("RobotoMedium"),
  heavy: family("RobotoBold"),
};

// One value for all: on the web, a component that renders just as the system switches can miss the news.
const useSystemIsDark = create(() => Appearance.getColorScheme() === "dark");
Appearance.addChangeListener(({ colorScheme }) =>
  useSystemIsDark.setState(colorScheme === "dark"),
);

export function useScheme(): Scheme {
  const system = useSystemIsDark() ? "dark" : "light";
  const chosen = usePreferences((state) => state.appearance);
  return chosen === "system" ? system : chosen;
}

export function useColors(): Colors {
  return palette[useScheme()];
}

/** `still` is for reduced motion. */
export function paperTheme(scheme: Scheme, still: boolean): MD3Theme {
  const [base, colors] = [
    scheme === "dark" ? MD3DarkTheme : MD3LightTheme,
    palette[scheme],
  ];
  return {
    ...base,
    roundness: 2,
    animation: { scale: still ? 0 : 1 },
    fonts: {
      ...configureFonts({
        config: {
          fontFamily: FONTS.body,
          fontWeight: "normal",
          letterSpacing: 0,
        },
      }),
      labelLarge: {
        fontFamily: FONTS.strong,
        fontWeight: "normal",
        fontSize: 15,
        lineHeight: 20,
        letterSpacing: 0,
      },
    },
    colors: {
      ...base.colors,
      primary: colors.action,
      onPrimary: "#FFFFFF",
      primaryContainer: colors.card,
      onPrimaryContainer: colors.ink,
      background: colors.page,
      surface: colors.pane,
      surfaceVariant: colors.line,
      onSurface: colors.ink,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.line,
      onSurfaceDisabled: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.page,
      error: colors.accent,
      elevation: {
        ...base.colors.elevation,
        level1: colors.pane,
        level2: colors.pane,
        level3: colors.pane,
      },
    },
  };
}

export function navigationTheme(scheme: Scheme): Theme {
  const [base, colors] = [
    scheme === "dark" ? DarkTheme : DefaultTheme,
    palette[scheme],
  ];
  return {
    ...base,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.page,
      text: colors.ink,
      border: colors.line,
      notification: colors.action,
    },
  };
}
