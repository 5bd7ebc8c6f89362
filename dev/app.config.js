// The browser preview is its own Expo project, because Expo reads the entry point from package.json.
const { name, slug, version, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  userInterfaceStyle,
  platforms: ['web'],
  web: { favicon: '../assets/favicon.png' },
};
