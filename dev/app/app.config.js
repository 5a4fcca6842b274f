const app = require('@towfolk/mobile/app.config');

// Asset paths are relative to the project that reads them.
const relocated = JSON.parse(JSON.stringify(app).replaceAll('./assets/', '../../mobile/assets/'));

module.exports = { ...relocated, slug: 'towfolk-dev' };
