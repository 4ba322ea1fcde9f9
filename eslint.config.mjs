import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { IMPORT_ZONES } from './eslint-import-layers.mjs';
import hermesRules from './mobile/eslint-hermes-rules.js';

const TEST_FILES = ['**/*.spec.{ts,tsx}', '**/test/**', 'e2e/**'];

const NATIVE_LIBRARIES = {
  message: 'Only mobile/src/platform/native/ imports this library. Use PlatformServices.',
  group: [
    '@dr.pogodin/react-native-fs',
    '@invertase/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-google-signin/*',
    'react-native-bootsplash',
    'react-native-calendar-events',
    'react-native-config',
    'react-native-haptic-feedback',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-share',
    'react-native-sqlite-storage',
  ],
};

const NODE_MODULES = { regex: '^node:', message: 'This code runs on Hermes, without Node.' };

const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/<name>; Metro does not tree-shake.',
};

function forbidWorkspaces(...workspaceNames) {
  const alternatives = workspaceNames.join('|');
  return {
    regex: `^(@daybyday/|(\\.\\./)+)(${alternatives})(/|$)`,
    message: `This workspace must not import: ${workspaceNames.join(', ')}.`,
  };
}

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

const MOBILE_RESTRICTIONS = [forbidWorkspaces('backend', 'dev'), NODE_MODULES, ICON_BARREL];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.data/', '**/test-results/', 'mobile/{android,ios,vendor}/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })],
    },
    rules: {
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['core/src/**', 'mobile/src/**', 'mobile/index.js'],
    ignores: TEST_FILES,
    rules: hermesRules,
  },
  {
    files: ['{core,backend,mobile}/src/**'],
    // The native adapters belong to the entry point, which is above every layer.
    ignores: [...TEST_FILES, 'mobile/src/platform/native/**'],
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['core/src/**'],
    ignores: TEST_FILES,
    rules: restrictImports(forbidWorkspaces('backend', 'mobile', 'dev'), NODE_MODULES),
  },
  {
    files: ['backend/src/**'],
    rules: restrictImports(forbidWorkspaces('mobile', 'dev')),
  },
  {
    files: ['mobile/src/**', 'mobile/index.js'],
    ignores: TEST_FILES,
    rules: restrictImports(...MOBILE_RESTRICTIONS, NATIVE_LIBRARIES),
  },
  {
    files: ['mobile/src/platform/native/**'],
    ignores: TEST_FILES,
    rules: restrictImports(...MOBILE_RESTRICTIONS),
  },
);
