const reactNativeConfig = require('@react-native/eslint-config/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const DEVICE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-bootsplash',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-share',
  'react-native-sound',
];
const REACT_LIBRARIES = ['react', 'react-native', 'react-native-*', '@react-navigation/*'];
const UI_LIBRARIES = ['react-native-paper', 'lucide-react-native', '@gorhom/*'];
const NON_UI_RESTRICTIONS = [...DEVICE_LIBRARIES, ...REACT_LIBRARIES, ...UI_LIBRARIES];
const VIEW_LAYERS = ['domain', 'services', 'store', 'ui', 'hooks'];
const VIEW_RESTRICTIONS = [...DEVICE_LIBRARIES, ...UI_LIBRARIES];

/** For each directory in src/: the directories it may import and the libraries it may not. */
const LAYERS = {
  domain: { imports: [], restrictedLibraries: NON_UI_RESTRICTIONS },
  services: { imports: ['domain'], restrictedLibraries: VIEW_RESTRICTIONS },
  device: { imports: ['domain', 'services'], restrictedLibraries: UI_LIBRARIES },
  storage: { imports: ['domain', 'services'], restrictedLibraries: NON_UI_RESTRICTIONS },
  store: { imports: ['domain', 'services', 'storage'], restrictedLibraries: NON_UI_RESTRICTIONS },
  ui: { imports: ['domain', 'services'], restrictedLibraries: DEVICE_LIBRARIES },
  hooks: { imports: VIEW_LAYERS, restrictedLibraries: VIEW_RESTRICTIONS },
  screens: { imports: [...VIEW_LAYERS, 'navigation'], restrictedLibraries: VIEW_RESTRICTIONS },
  navigation: { imports: [...VIEW_LAYERS, 'screens'], restrictedLibraries: VIEW_RESTRICTIONS },
};
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

function createLayerConfig([layer, { imports, restrictedLibraries }]) {
  const restrictedDirectories = [...Object.keys(LAYERS), 'dev', 'test', 'bench'].filter(
    directory => directory !== layer && !imports.includes(directory),
  );
  const patterns = [
    {
      regex: `^(\\.\\./)+(${restrictedDirectories.join('|')})/`,
      message: `src/${layer} may import only: ${imports.join(', ') || 'itself'}.`,
    },
    { group: restrictedLibraries, message: `src/${layer} may not import this library.` },
  ];
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig(
  { ignores: ['android', 'ios', '**/build', 'coverage', 'test-results', 'screenshots'] },
  reactNativeConfig.map(config => {
    const plugins = { ...config.plugins };
    // typescript-eslint registers its own instance of this plugin below.
    delete plugins['@typescript-eslint'];
    return { ...config, plugins };
  }),
  { plugins: { '@typescript-eslint': typescript.plugin } },
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      // `void promise` marks a promise that is deliberately not awaited.
      'no-void': 'off',
      // Day masks and seeded generators are bit sets.
      'no-bitwise': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: './tsconfig.tools.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      // Jest's matchers and mocks are typed as `any` and are passed as unbound methods.
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'TextDecoder', 'structuredClone'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
        { name: 'Intl', message: 'Output must not depend on the locale; use src/domain/format.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'at'].map(property => ({ property, message: HERMES_MESSAGE })),
        { object: 'Date', property: 'now', message: 'Read the time from the Clock service.' },
      ],
    },
  },
  Object.entries(LAYERS).map(createLayerConfig),
);
