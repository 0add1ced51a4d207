const expoConfig = require("eslint-config-expo/flat");

module.exports = [
  ...expoConfig,
  { settings: { "import/resolver": { typescript: { project: "./jsconfig.json" } } } },
];
