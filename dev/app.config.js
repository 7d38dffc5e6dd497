// Native binaries are built from the root, so this project needs none of their settings.
const { android, ios, plugins, ...shared } = require('../app.config');

const fromRoot = (path) => require.resolve(`../${path}`);

module.exports = {
  ...shared,
  icon: fromRoot(shared.icon),
  web: { ...shared.web, favicon: fromRoot(shared.web.favicon) },
  extra: { ...shared.extra },
};
