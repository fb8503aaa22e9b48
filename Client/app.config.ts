import type { ExpoConfig } from "expo/config";
import lock from "../package-lock.json";
import manifest from "../package.json";
import client from "./package.json";
import palette from "./src/provider/palette.json";

const installed: Partial<Record<string, object>> = lock.packages;
const libraries = Object.keys(client.dependencies)
  .filter((name) => !name.startsWith("@chairtime/"))
  .map((name) => {
    const { version, license } = (installed[`Client/node_modules/${name}`] ??
      installed[`node_modules/${name}`]) as Record<string, string>;
    return { name, version, license };
  });

const config: ExpoConfig = {
  name: "Chairtime",
  slug: "chairtime",
  scheme: "chairtime",
  version: manifest.version,
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./public/logo/icon.png",
  ios: { bundleIdentifier: "org.chairtime.app", supportsTablet: true },
  android: {
    package: "org.chairtime.app",
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./public/logo/icon.png",
      backgroundColor: palette.light.action,
    },
  },
  web: {
    favicon: "./public/logo/icon.png",
    output: "single",
    themeColor: palette.light.page,
  },
  experiments: { baseUrl: "/app" },
  extra: { libraries },
  plugins: [
    "expo-font",
    "expo-secure-store",
    [
      "expo-image-picker",
      {
        photosPermission:
          "Chairtime adds the photos that you choose to a case.",
        cameraPermission:
          "Chairtime takes photos of radiographs and models for a case.",
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
