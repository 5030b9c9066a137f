const { devDependencies } = require('./package.json');

module.exports = {
  // Without the runtime's version, Babel copies its newer helpers into every module.
  presets: [
    [
      'module:@react-native/babel-preset',
      { enableBabelRuntime: devDependencies['@babel/runtime'] },
    ],
  ],
  plugins: [
    // Some dependencies, such as FormatJS, publish syntax that the preset does not transform.
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
