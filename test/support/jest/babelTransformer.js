const { createTransformer } = require("babel-jest");

const transformer = createTransformer({
  caller: { name: "metro", bundler: "metro", platform: "ios" },
  // Jest runs ES modules as CommonJS, where `import.meta.url` does not exist.
  plugins: ["babel-plugin-transform-import-meta"],
});

module.exports = {
  ...transformer,
  // The output does not depend on the Jest project's configuration. Without it
  // in the key, React Native is transformed once instead of once per project.
  getCacheKey: (source, path, options) =>
    transformer.getCacheKey(source, path, { ...options, configString: "" }),
};
