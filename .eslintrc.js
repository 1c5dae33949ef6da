const { readdirSync } = require('node:fs');

// A feature of the app reaches another only through that feature's index.js.
const FEATURE_NAMES = readdirSync(`${__dirname}/src/features`);
const FEATURE_ZONES = FEATURE_NAMES.map(featureName => ({
  target: `./src/features/${featureName}`,
  from: './src/features',
  except: [`./${featureName}`, ...FEATURE_NAMES.map(name => `./${name}/index.js`)],
}));

const NATIVE_ONLY_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  'react-native-device-info',
  'react-native-fast-image',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-maps',
  'react-native-nitro-sound',
  'react-native-permissions',
  'react-native-restart',
  'react-native-vision-camera',
];

module.exports = {
  root: true,
  ignorePatterns: ['android/', 'ios/', 'build/', '!.*.js'],
  env: { es2024: true, node: true },
  parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
  plugins: ['import'],
  extends: [
    'eslint:recommended',
    'plugin:react/recommended',
    'plugin:react/jsx-runtime',
    'plugin:react-hooks/recommended',
  ],
  settings: {
    react: { version: 'detect' },
    'import/extensions': ['.js', '.jsx', '.mjs'],
    'import/resolver': { node: { extensions: ['.js', '.jsx', '.json'], preserveSymlinks: false } },
    'import/ignore': ['node_modules'],
  },
  rules: {
    curly: ['error', 'multi-line'],
    eqeqeq: 'error',
    'no-shadow': 'error',
    'no-nested-ternary': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'prefer-const': 'error',
    'react/prop-types': 'off',
    'import/named': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    // The resolver cannot read `exports` maps; no-extraneous-dependencies covers package imports.
    'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    'import/no-extraneous-dependencies': [
      'error',
      { packageDir: [__dirname, `${__dirname}/server`] },
    ],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...FEATURE_ZONES,
          { target: ['./src', './index.js'], from: ['./server', './dev', './test', './bench'] },
          { target: './server', from: ['./src', './dev', './test', './bench'] },
          { target: './rules', from: ['./src', './server', './dev', './test', './bench'] },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['src/**', 'rules/**', 'server/**'],
      rules: { 'no-console': 'error' },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/platform/phone/**'],
      globals: { requestAnimationFrame: 'readonly' },
      rules: { 'no-restricted-imports': ['error', ...NATIVE_ONLY_LIBRARIES] },
    },
    {
      files: ['src/platform/phone/**', 'dev/**', 'test/**', 'bench/**'],
      env: { browser: true },
    },
    { files: ['test/app/**'], env: { jest: true } },
  ],
};
