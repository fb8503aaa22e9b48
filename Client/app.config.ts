import type { ExpoConfig } from "expo/config";
import {
  CodeGenerator,
  type ConfigPlugin,
  withAppDelegate,
  withGradleProperties,
} from "expo/config-plugins";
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

/** A school that publishes its own build gives it an identifier of its own. */
const APP_ID = process.env.CHAIRTIME_APP_ID ?? "org.chairtime.app";
const BUILD_NUMBER = process.env.CHAIRTIME_BUILD_NUMBER ?? "1";
const MARK = "./public/logo/mark.png";

const EXCLUDE_DOCUMENTS = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }`;

/** iOS backs up the folder that holds queued photos, and expo-file-system has no way to say otherwise. */
const withoutDocumentsBackup: ConfigPlugin = (app) =>
  withAppDelegate(app, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      tag: "chairtime-no-backup",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return mod;
  });

/** Android's AsyncStorage stops at 6 MB, which the cache alone can pass. */
const withRoomForDrafts: ConfigPlugin = (app) =>
  withGradleProperties(app, (mod) => {
    const key = "AsyncStorage_db_size_in_MB";
    mod.modResults = [
      ...mod.modResults.filter(
        (line) => line.type !== "property" || line.key !== key,
      ),
      { type: "property", key, value: "50" },
    ];
    return mod;
  });

const config: ExpoConfig = {
  name: "Chairtime",
  slug: "chairtime",
  scheme: "chairtime",
  version: manifest.version,
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./public/logo/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    infoPlist: {
      RCTAsyncStorageExcludeFromBackup: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    adaptiveIcon: {
      foregroundImage: MARK,
      monochromeImage: MARK,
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
    // Android 12 copies to a new phone whatever `allowBackup` says. This plugin's rules leave out files, databases and the keychain.
    [
      "expo-secure-store",
      { configureAndroidBackup: true, faceIDPermission: false },
    ],
    [
      "expo-splash-screen",
      {
        image: MARK,
        imageWidth: 240,
        backgroundColor: palette.light.action,
        dark: { image: MARK, backgroundColor: palette.dark.page },
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission:
          "Chairtime adds the photos that you choose to a case or to your portfolio.",
        cameraPermission:
          "Chairtime takes photos of radiographs and models for a case or for your portfolio.",
        microphonePermission: false,
      },
    ],
  ],
};

export default withoutDocumentsBackup(withRoomForDrafts(config));
