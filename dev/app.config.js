const { name, orientation, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug: 'lineset-dev',
  platforms: ['ios', 'android', 'web'],
  orientation,
  userInterfaceStyle,
  icon: '../assets/icons/icon.png',
  web: { favicon: '../assets/icons/icon.png' },
};
