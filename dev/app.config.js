const { name, slug, scheme, version, orientation, userInterfaceStyle, platforms } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
};
