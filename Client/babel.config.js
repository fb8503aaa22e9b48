module.exports = (api) => ({
  presets: [
    ["babel-preset-expo", { jsxImportSource: "nativewind" }],
    "nativewind/babel",
  ],
  // Ships only the Paper components in use.
  plugins: api.env("production") ? ["react-native-paper/babel"] : [],
});
