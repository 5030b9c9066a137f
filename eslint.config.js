const reactNativeConfig = require('@react-native/eslint-config/flat');

const NATIVE_ONLY_MODULES = [
  '@bugsnag/*',
  '@react-native-community/*',
  '@swan-io/*',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-webview',
  '**/services/native/*',
  '**/specs/*',
];

const barrels = [
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/<name>: Metro bundles the whole barrel.',
  },
  { name: 'date-fns', message: 'Import date-fns/<function>: Metro bundles the whole barrel.' },
];
const developmentCode = {
  group: ['**/dev/**', '**/__tests__/**', 'react-dom', 'react-native-web'],
  message: 'The app must not depend on development code.',
};
const nativeCode = {
  group: NATIVE_ONLY_MODULES,
  message: 'Reach native-only modules through useServices().',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { paths: barrels, patterns }] };
}

module.exports = [
  {
    ignores: [
      'android',
      'build',
      'ios',
      'playwright-report',
      'server',
      'vendor',
      'src/api/generated.ts',
    ],
  },
  ...reactNativeConfig,
  { rules: { 'no-empty': 'error' } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['App.tsx', 'src/**'], rules: restrictImports(developmentCode, nativeCode) },
  { files: ['index.js', 'src/services/native/**'], rules: restrictImports(developmentCode) },
  {
    files: ['jest.setup.js'],
    languageOptions: { globals: { beforeEach: 'readonly', jest: 'readonly' } },
  },
];
