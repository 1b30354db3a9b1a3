const { getConfig } = require('expo/config');

const { exp: rootConfig } = getConfig(`${__dirname}/../..`);
const { name, slug, scheme, version, platforms, orientation, userInterfaceStyle } = rootConfig;

// Icons, permissions and plugins affect only native builds, which start from the repository root.
module.exports = { name, slug, scheme, version, platforms, orientation, userInterfaceStyle };
