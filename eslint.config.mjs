import eslintReact from '@eslint-react/eslint-plugin';
import js from '@eslint/js';
import prettier from 'eslint-config-prettier/flat';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const PHONE_SOURCE = [
  'index.js',
  'App.tsx',
  'src/**/*.{ts,tsx}',
  'modules/**/*.ts',
];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

const developmentImports = {
  regex: '^\\.{1,2}/(.*/)?(dev|test)/',
  message: 'The phone app must not import from dev/ or test/.',
};

const nativeImports = {
  group: [
    'axios',
    'expo',
    'expo-*',
    '@dr.pogodin/*',
    '@react-native-clipboard/*',
    '@react-native-documents/*',
    'react-native-config',
    'react-native-document-scanner-plugin',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-mmkv',
    'react-native-permissions',
    'react-native-share',
    '**/modules/*',
    '**/services/*/*Adapter',
  ],
  message: 'Only adapters in src/services/ import native libraries.',
};

const iconBarrelImport = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message:
    'Import lucide-react-native/icons/<name>: the index adds 1.9 MB of bytecode.',
};

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': ['error', { paths: [iconBarrelImport], patterns }],
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', 'coverage', '**/.expo']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [
      typescript.configs.recommendedTypeChecked,
      eslintReact.configs['recommended-typescript'],
      reactHooks.configs.flat.recommended,
    ],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // Services and the listener API are closures that never use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['App.tsx', '{src,modules,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    // Fakes implement asynchronous interfaces with synchronous bodies.
    files: ['{__tests__,test,dev,benchmarks}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: PHONE_SOURCE,
    rules: {
      ...restrictImports(developmentImports, nativeImports),
      // A log line can contain note text.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['crypto', 'document', 'window', 'localStorage', 'Buffer'].map(
          name => ({ name, message: HERMES_MESSAGE }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'DisplayNames',
          'DurationFormat',
          'ListFormat',
          'Locale',
          'PluralRules',
          'RelativeTimeFormat',
          'Segmenter',
        ].map(property => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        ...['any', 'timeout'].map(property => ({
          object: 'AbortSignal',
          property,
          message: HERMES_MESSAGE,
        })),
        ...['toSorted', 'throwIfAborted'].map(property => ({
          property,
          message: HERMES_MESSAGE,
        })),
        { object: 'globalThis', property: 'crypto', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['index.js', 'src/services/**/*.ts', 'modules/**/*.ts'],
    rules: restrictImports(developmentImports),
  },
  prettier,
);
