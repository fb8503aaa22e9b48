const palette = require("./src/provider/palette.json");

// A browser needs a fallback for letters that the bundled subset lacks.
const isWeb = (process.env.NATIVEWIND_OS ?? "web") === "web";
const family = (name) => (isWeb ? [name, "system-ui", "sans-serif"] : [name]);

module.exports = {
  content: ["./src/**/*.{ts,tsx}"],
  darkMode: "class",
  presets: [require("nativewind/preset")],
  plugins: [
    // As on a device, a text that may shrink can be narrower than its longest word.
    ({ addBase }) => addBase({ ".shrink, .flex-1": { minWidth: "0px" } }),
  ],
  theme: {
    colors: {
      transparent: "transparent",
      white: "#FFFFFF",
      ...Object.fromEntries(
        Object.keys(palette.light).map((name) => [name, `var(--${name})`]),
      ),
    },
    borderRadius: {
      none: "0px",
      small: "7px",
      medium: "10px",
      large: "14px",
      full: "999px",
    },
    fontFamily: {
      body: family("RobotoRegular"),
      strong: family("RobotoMedium"),
      heavy: family("RobotoBold"),
    },
  },
};
