module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // FormatJS and Zod publish syntax that the preset does not transform.
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
