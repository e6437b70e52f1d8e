import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];
const REACT_PACKAGES = ['react', 'react-native', 'expo*'];

/** Forbids `files` to import the given directories of src/ and the given packages. */
function restrictImports(files, directories, packages = []) {
  const patterns = [
    {
      regex: '^(\\.\\.?/)+(dev|test|e2e|server)/',
      message: 'Production code must not import development code.',
    },
    { regex: '^(date-fns|zod)$', message: 'Import date-fns by function, and keep zod out of the app.' },
  ];
  if (directories.length > 0) {
    patterns.push({
      regex: `^(\\.\\./)+(${directories.join('|')})/`,
      message: 'Imports go one way; see docs/architecture.md.',
    });
  }
  if (packages.length > 0) patterns.push({ group: packages, message: 'This layer is plain TypeScript.' });
  return { files, ignores: ['**/*.test.*'], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  { ignores: ['server', '**/dist', '**/.expo', 'src/api/generated', 'test-results'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescriptConfigs.strict.map((config) => config.rules)),
  },
  {
    files: ['index.ts', '{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'crypto'],
      'no-restricted-properties': [
        'error',
        ...[
          'PluralRules',
          'RelativeTimeFormat',
          'ListFormat',
          'Segmenter',
          'supportedValuesOf',
          'DisplayNames',
        ].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not have it.',
        })),
        ...['formatToParts', 'formatRange', 'toSorted'].map((property) => ({
          property,
          message: 'Hermes does not have it on every platform.',
        })),
        { property: 'getExpoPushTokenAsync', message: 'It contacts a third party.' },
        { object: 'Alert', property: 'alert', message: 'Use ConfirmSheet.' },
      ],
    },
  },
  restrictImports(['index.ts', 'src/**'], []),
  restrictImports(['src/{components,hooks}/**'], ['screens']),
  restrictImports(['src/store/**'], UI_LAYERS),
  restrictImports(['src/sync/**'], [...UI_LAYERS, 'store'], REACT_PACKAGES),
  restrictImports(['src/{api,services}/**'], [...UI_LAYERS, 'store', 'sync']),
  restrictImports(['src/domain/**'], [...UI_LAYERS, 'store', 'sync', 'services', 'theme'], REACT_PACKAGES),
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
);
