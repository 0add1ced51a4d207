const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const SHARED_DIRECTORIES = ["src", "functions", "dev", "node_modules"];

/** Metro configuration for a dev entry, whose project root is a subdirectory of dev/. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = SHARED_DIRECTORIES.map((name) =>
    path.join(__dirname, "..", name),
  );
  return config;
};
