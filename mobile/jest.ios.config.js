module.exports = require('./test/support/presetFor')('ios');
