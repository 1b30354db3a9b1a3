const { getConfig } = require('expo/config');

const { name, slug, scheme, version } = getConfig(`${__dirname}/../..`).exp;

module.exports = { name, slug, scheme, version, platforms: ['web'] };
