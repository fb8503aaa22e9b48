const TRANSFORMED = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "color",
  "@iconify-icons",
  "@formatjs",
];

function project(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/src"],
    resolver: "react-native-worklets/jest/resolver.js",
    // The build for React Native needs a real XMLHttpRequest.
    moduleNameMapper: { "^axios$": require.resolve("axios") },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/device.ts"],
  };
}

module.exports = {
  projects: [project("ios"), project("android")],
  globalSetup: "<rootDir>/test/startStandIn.ts",
  globalTeardown: "<rootDir>/test/stopStandIn.ts",
  maxWorkers: 2,
  testTimeout: 120_000,
};
