import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = [
  "**/*.test.{ts,tsx}",
  "Server/{drills,test}/**",
  "Client/{e2e,test}/**",
  "**/*.config.{js,ts}",
];

function forbid(files, group, message) {
  return {
    files,
    ignores: TESTS,
    rules: {
      "no-restricted-imports": ["error", { patterns: [{ group, message }] }],
    },
  };
}

export default defineConfig(
  globalIgnores(["**/dist", "data", "Client/{.expo,ios,android}"]),
  {
    files: ["Client/**"],
    extends: [expo],
    settings: { "import/resolver": { typescript: { project: "Client" } } },
  },
  typescript.configs.recommended,
  {
    files: [
      "{Contract,Server,Client}/src/**/*.{ts,tsx}",
      "Server/bench/**/*.ts",
      "scripts/*.ts",
    ],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_" },
      ],
    },
  },
  {
    files: ["Client/*.js"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  forbid(
    ["Contract/src/**"],
    ["node:*", "react*", "drizzle-orm*"],
    "The Contract runs on both sides.",
  ),
  forbid(
    ["Client/src/{screens,components}/**"],
    ["axios", "@tanstack/*", "**/api/request"],
    "Read and write through the hooks in services/api.",
  ),
  forbid(
    ["Server/src/{controllers,views,policies,models}/**"],
    ["fastify", "**/routes/*"],
    "Only routes and middleware know about HTTP.",
  ),
);
