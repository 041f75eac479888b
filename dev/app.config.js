// The slug must equal the app's: it forms the URL scheme of a development build.
const { name, slug, scheme, version, userInterfaceStyle, experiments } = require('../app.json').expo;

module.exports = { name, slug, scheme, version, userInterfaceStyle, experiments };
