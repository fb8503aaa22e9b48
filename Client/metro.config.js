const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("woff2");

// 16 makes a class the same size on a device as in a browser.
module.exports = withNativeWind(config, {
  input: "./global.css",
  inlineRem: 16,
});
