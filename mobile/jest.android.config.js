module.exports = require('./test/support/presetFor')('android');
