const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/**
 * Resolves gesture-handler by its `react-native` field, as Metro does. In its CommonJS build, the
 * Worklets plugin does not recognise the gesture callbacks.
 */
module.exports = function resolveModule(request, options) {
  if (!request.startsWith('react-native-gesture-handler')) {
    return resolveWithWorklets(request, options);
  }
  return options.defaultResolver(request, {
    ...options,
    packageFilter: (manifest) => ({ ...manifest, main: manifest['react-native'] }),
  });
};
