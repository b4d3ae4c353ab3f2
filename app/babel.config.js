const alias = require('./aliases');

module.exports = {
  // React Native's own preset leaves EXPO_OS unset, which expo-image-manipulator reads.
  presets: ['babel-preset-expo'],
  plugins: [['module-resolver', { alias }]],
  env: {
    // Jest runs CommonJS, and the server behind the fake imports lazily.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
