const {mergeConfig} = require('@react-native/metro-config');
const appConfig = require('../../metro.config');

// React Native's start-up modules and polyfills need its native runtime.
module.exports = mergeConfig(appConfig, {
  serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
});
