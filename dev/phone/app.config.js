// The development build is compiled from the root configuration, so slug and scheme must match it.
module.exports = () => {
  const { name, slug, scheme, version, platforms, userInterfaceStyle, extra } =
    require("../../app.config")();
  return { name, slug, scheme, version, platforms, userInterfaceStyle, extra };
};
