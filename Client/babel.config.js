/** Three things in React Native Paper that no prop can change. `paper.test.tsx` and the journeys fail if one stops applying. */
function mendPaper({ template, types }, { web }) {
  return {
    visitor: {
      ObjectProperty(path, { filename }) {
        const part = /react-native-paper[\\/].*?(\w+)\.(?:tsx|js)$/.exec(
          filename,
        )?.[1];
        if (!part) return;
        const { name } = path.node.key;

        // A label is held to one line, and so is cut when text is large.
        if (name === "numberOfLines" && ["Button", "Chip"].includes(part))
          path.remove();
        // A chip that is a checkbox or a radio never says whether it is checked.
        if (name === "accessibilityState" && part === "Chip")
          path.replaceWith(
            types.objectProperty(
              types.stringLiteral("aria-checked"),
              template.expression
                .ast`accessibilityRole === "button" ? undefined : selected`,
            ),
          );
        // A browser has no native driver: asking for it logs a warning, and stops a spinner after one turn.
        if (name === "useNativeDriver" && web)
          path.node.value = types.booleanLiteral(false);
      },
    },
  };
}

module.exports = (api) => ({
  presets: [
    ["babel-preset-expo", { jsxImportSource: "nativewind" }],
    "nativewind/babel",
  ],
  plugins: [
    [mendPaper, { web: api.caller((caller) => caller?.platform === "web") }],
    // Ships only the Paper components in use.
    ...(api.env("production") ? ["react-native-paper/babel"] : []),
  ],
});
