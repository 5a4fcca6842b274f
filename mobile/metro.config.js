const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');
// An optional dependency of react-native-calendars, read only by AgendaList's `useMoment`.
config.resolver.blockList.push(/node_modules[\\/]moment[\\/]/);

module.exports = config;
