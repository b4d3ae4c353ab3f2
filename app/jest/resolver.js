const reactNativeResolver = require('@react-native/jest-preset/jest/resolver');
const reanimatedResolver = require('react-native-reanimated/jest/resolver');

/** These libraries of the server behind the fake exist only as ES modules for Node. */
const SERVER_CONDITIONS = ['node', 'import', 'default'];
const NODE_ONLY = /^(file-type|strtok3)\b/;

module.exports = (request, options) =>
  reanimatedResolver(request, {
    ...options,
    conditions: NODE_ONLY.test(request) ? SERVER_CONDITIONS : options.conditions,
    defaultResolver: (path, rest) =>
      reactNativeResolver(path, { ...rest, defaultResolver: options.defaultResolver }),
  });
