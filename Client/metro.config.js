const { createHash } = require("node:crypto");
const { getConfig } = require("expo/config");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("woff2");
// The web build inlines the app's config, and the cache would not notice a change to it.
config.cacheVersion = createHash("sha256")
  .update(JSON.stringify(getConfig(__dirname).exp.extra))
  .update(require("../package.json").version)
  .digest("hex");

// 16 makes a class the same size on a device as in a browser.
module.exports = withNativeWind(config, {
  input: "./global.css",
  inlineRem: 16,
});
