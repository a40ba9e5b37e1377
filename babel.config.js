const { version } = require('@babel/runtime/package.json');

module.exports = {
  // Given the runtime's version, Babel imports its newer helpers instead of copying them into every module.
  presets: [
    ['module:@react-native/babel-preset', { enableBabelRuntime: version }],
  ],
  plugins: [
    [
      'transform-inline-environment-variables',
      { include: ['BOLTYARD_API_URL'] },
    ],
    'react-native-worklets/plugin',
  ],
};
