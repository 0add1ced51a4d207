const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const globals = require("globals");

// Directories of src/, from the top layer down. A layer imports only its own and lower ones.
const LAYERS = [
  ["app", "navigation"],
  ["scenes"],
  ["containers"],
  ["hooks"],
  ["stores"],
  ["location", "notifications"],
  ["sync"],
  ["network", "storage"],
];
const STORE_FREE_DIRECTORIES = ["components", "theme", "i18n", "lib"];

const toSourcePaths = (names) => names.map((name) => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message:
    "Imports run from higher layers to lower ones (docs/architecture.md).",
}));

const zones = [
  ...layerZones,
  {
    target: toSourcePaths(STORE_FREE_DIRECTORIES),
    from: toSourcePaths([
      "app",
      "navigation",
      "scenes",
      "containers",
      "stores",
      "sync",
      "network",
      "storage",
    ]),
    message: "components, theme, i18n and lib receive state through arguments.",
  },
  {
    target: toSourcePaths([...LAYERS.flat(), ...STORE_FREE_DIRECTORIES]),
    from: "./src/platform",
    message: "Only entry files import src/platform. Use the injected adapters.",
  },
  {
    target: ["./src", "./functions", "./index.js"],
    from: ["./dev", "./test"],
    message: "Production code does not import dev/ or test/.",
  },
  {
    target: "./functions",
    from: "./src",
    message: "A deploy uploads only functions/.",
  },
  {
    target: "./functions/domain",
    from: "./functions/src",
    message: "The domain is shared with the app.",
  },
];

function restrictImports(...patterns) {
  return { "no-restricted-imports": ["error", { patterns }] };
}

const FIREBASE_IMPORTS = {
  regex: "^@?firebase(/|-|$)",
  message: "Only src/network imports Firebase.",
};
const SCENE_IMPORTS = {
  regex: "^(~/scenes/|(\\.\\./)+scenes/)",
  message:
    "A scene does not import another scene. Move shared parts to containers/ or components/.",
};
const FRAMEWORK_IMPORTS = {
  regex: "^@?(react|expo|firebase|node:)",
  message: "functions/domain runs on the phone and on the server.",
};

const TEST_FILES = ["**/*.test.js", "test/**"];

module.exports = [
  { ignores: ["android/", "ios/", "dist/", "**/.expo/", ".cache/"] },
  ...expoConfig,
  prettierConfig,
  {
    languageOptions: { ecmaVersion: "latest" },
    linterOptions: { reportUnusedDisableDirectives: "error" },
    settings: {
      "import/resolver": { typescript: { project: "./jsconfig.json" } },
      // Parsing dependencies for their exports would dominate the run time.
      "import/ignore": ["node_modules", "\\.json$"],
    },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
      "prefer-const": "error",
    },
  },
  {
    files: ["src/**", "functions/**", "index.js"],
    ignores: TEST_FILES,
    rules: { "import/no-restricted-paths": ["error", { zones }] },
  },
  {
    files: ["src/**"],
    ignores: ["src/network/**", ...TEST_FILES],
    rules: restrictImports(FIREBASE_IMPORTS),
  },
  {
    files: ["src/scenes/**"],
    ignores: TEST_FILES,
    rules: restrictImports(FIREBASE_IMPORTS, SCENE_IMPORTS),
  },
  {
    files: ["functions/domain/**"],
    ignores: TEST_FILES,
    rules: restrictImports(FRAMEWORK_IMPORTS),
  },
  {
    files: ["*.config.js", "{dev,functions,plugins,scripts}/**", ...TEST_FILES],
    languageOptions: { globals: globals.node },
    // These protect Metro's inlining of process.env, which Node does not need.
    rules: {
      "expo/no-dynamic-env-var": "off",
      "expo/no-env-var-destructuring": "off",
    },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
];
