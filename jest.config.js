const os = require("node:os");

const expoPreset = require("jest-expo/jest-preset");

const TIME_ZONE = require("./test/support/timeZone");

// Results must not depend on the computer's zone. Workers inherit this variable.
process.env.TZ = TIME_ZONE;

const SUPPORT = "<rootDir>/test/support/jest";

// Name prefixes of the packages that ship JSX, Flow or only ES modules.
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@gorhom",
  "color",
  "supercluster",
  "kdbush",
  "nanoid",
];

const baseProject = {
  transform: { "\\.(mjs|[jt]sx?)$": `${SUPPORT}/babelTransformer.js` },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
  ],
  modulePathIgnorePatterns: ["<rootDir>/(android|ios|dist|\\.cache)/"],
  setupFilesAfterEnv: [`${SUPPORT}/failOnConsoleError.js`],
};

// Projects that share an `id` share one transform cache and one resolver.
const nodeProject = {
  ...baseProject,
  id: "node",
  moduleNameMapper: { "^~/(.*)$": "<rootDir>/src/$1" },
};

const nativeProject = {
  ...baseProject,
  id: "native",
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver",
  testEnvironment: `${SUPPORT}/NativeEnvironment.js`,
  moduleNameMapper: {
    ...expoPreset.moduleNameMapper,
    ...nodeProject.moduleNameMapper,
  },
  setupFiles: [`${SUPPORT}/mockNativeLibraries.js`],
};

function withEmulators(project, ...setupFilesAfterEnv) {
  return {
    ...project,
    setupFilesAfterEnv: [
      ...project.setupFilesAfterEnv,
      `${SUPPORT}/setUpEmulators.js`,
      ...setupFilesAfterEnv,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Tests mostly wait for the emulators, so two cores still run two workers.
  maxWorkers: Math.min(4, Math.max(2, os.availableParallelism() - 1)),
  workerIdleMemoryLimit: "1GB",
  // Firestore's gRPC channels outlive a killed phone.
  forceExit: true,
  projects: [
    {
      ...nativeProject,
      displayName: "unit",
      testMatch: ["<rootDir>/(src|dev/fakes|dev/preview)/**/*.test.js"],
    },
    {
      ...nodeProject,
      displayName: "unit",
      testMatch: ["<rootDir>/(functions|dev|scripts|plugins)/**/*.test.js"],
      testPathIgnorePatterns: ["/node_modules/", "/dev/(fakes|preview)/"],
    },
    {
      ...withEmulators(nodeProject),
      displayName: "rules",
      testMatch: ["<rootDir>/test/rules/**/*.test.js"],
    },
    {
      ...withEmulators(nodeProject),
      displayName: "functions",
      testMatch: ["<rootDir>/test/functions/**/*.test.js"],
    },
    {
      ...withEmulators(nativeProject, `${SUPPORT}/setUpAcceptance.js`),
      displayName: "acceptance",
      testMatch: ["<rootDir>/test/(acceptance|sync)/**/*.test.js"],
    },
    {
      ...withEmulators(nodeProject),
      displayName: "browser",
      testMatch: ["<rootDir>/test/browser/**/*.test.js"],
    },
    {
      ...nodeProject,
      displayName: "indexes",
      testMatch: ["<rootDir>/test/indexes/*.test.js"],
    },
  ],
};
