import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = [
  "**/*.test.{ts,tsx}",
  "Server/{drills,test}/**",
  "Client/{e2e,test}/**",
  "**/*.config.{js,ts}",
];

const NO_FETCHING = {
  group: ["axios", "@tanstack/*", "**/api/request"],
  message: "Read and write through the hooks in services/api.",
};
const NO_HTTP = {
  group: ["fastify", "@fastify/*"],
  message: "Only routes and middleware know about HTTP.",
};

function folders(...names) {
  return {
    regex: `^(\\.\\./)+(${names.join("|")})(/|$)`,
    caseSensitive: true,
    message: "Imports run one way: see Misc/docs/architecture.md.",
  };
}

const ABOVE_ROUTES = ["cli", "app", "standIn", "sample"];

/** What each folder may not import. */
const LAYERS = {
  "Contract/src": [
    {
      group: [
        "node:*",
        "react*",
        "drizzle-orm*",
        "**/Server/**",
        "**/Client/**",
      ],
      message: "The Contract runs on both sides.",
    },
  ],
  "Server/src/routes": [folders(...ABOVE_ROUTES, "models", "policies")],
  "Server/src/middleware": [folders(...ABOVE_ROUTES, "routes")],
  "Server/src/controllers": [NO_HTTP, folders(...ABOVE_ROUTES, "routes")],
  "Server/src/views": [
    NO_HTTP,
    folders(...ABOVE_ROUTES, "routes", "middleware", "controllers"),
  ],
  "Server/src/policies": [
    NO_HTTP,
    folders(...ABOVE_ROUTES, "routes", "middleware", "controllers", "views"),
  ],
  "Server/src/models": [NO_HTTP, folders("[^./]+")],
  "Server/src/{config,utils}": [folders(...ABOVE_ROUTES, "routes")],
  "Client/src/screens": [
    NO_FETCHING,
    folders("App", "routes/[A-Z]\\w+", "routes/detailScreens"),
  ],
  "Client/src/components": [
    NO_FETCHING,
    folders("App", "screens", "routes/[A-Z]\\w+", "routes/detailScreens"),
  ],
  "Client/src/provider": [folders("App", "screens", "routes", "components")],
  "Client/src/services": [
    folders("App", "screens", "routes", "components", "provider"),
  ],
};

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
      "{Server,Client}/bench/**/*.ts",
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
  Object.entries(LAYERS).map(([folder, patterns]) => ({
    files: [`${folder}/**`],
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  })),
);
