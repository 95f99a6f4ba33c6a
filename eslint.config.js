const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const FEATURES = [
  'bag',
  'calendar',
  'editor',
  'legal',
  'now',
  'onboarding',
  'paywall',
  'repair',
  'settings',
  'shell',
];

/** For each directory in src/, the sibling directories that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  data: ['domain'],
  theme: ['domain'],
  i18n: ['domain'],
  services: ['domain', 'theme'],
  state: ['domain', 'data', 'services', 'i18n'],
  hooks: ['domain', 'data', 'services', 'i18n', 'theme', 'state'],
  components: ['domain', 'services', 'i18n', 'theme', 'state', 'hooks'],
  features: ['domain', 'data', 'services', 'i18n', 'theme', 'state', 'hooks', 'components'],
  app: ['features'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map((name) => `./${name}`),
  })),
  ...FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
  })),
  { target: ['./src', './index.ts', './modules'], from: ['./dev', './test', './e2e', './bench'] },
];

module.exports = defineConfig([
  globalIgnores(['build', 'dev/dist', 'android', 'ios', '**/.expo']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.ts', '{src,modules}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage'],
    },
  },
  {
    files: ['src/features/**/*.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Pressable', 'Alert'],
          message: 'Use AppText, AppTextInput, Touchable or ConfirmSheet from src/components.',
        },
      ],
    },
  },
  {
    // A jest.mock factory cannot refer to imports.
    files: ['test/jest/**', '**/__tests__/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
