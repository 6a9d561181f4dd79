import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** The app's layers, top first. Each may import only from those below it. */
const APP_LAYERS = [
  'app',
  'components',
  'hooks',
  'context',
  'services',
  'database',
  'platform',
  'utils',
  'protocol',
];
const TOOLING = ['e2e', 'bench', 'scripts', 'examples'];

const noReact = {
  regex: '^(react|expo|@expo|nativewind)',
  message: 'This layer also runs in Node. Put the capability behind platform/.',
};

function restrictImports(folder, forbiddenFolders, ...otherPatterns) {
  const patterns = [
    {
      regex: `^@/(${[...forbiddenFolders, ...TOOLING].join('|')})(/|$)`,
      message: 'Imports run one way; see docs/architecture.md.',
    },
    { regex: '^\\.\\./', message: 'Import from another folder through the @/ alias.' },
    { regex: '(^|/)testing(/|$)', message: 'Stand-ins and test helpers must never ship.' },
    { regex: '^lucide-react-native$', allowTypeImports: true, message: 'Import icons one by one.' },
    ...otherPatterns,
  ];
  return {
    files: [`${folder}/**`],
    ignores: TESTS,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  {
    ignores: [
      'dist',
      'data',
      '.expo',
      'ios',
      'android',
      'expo-env.d.ts',
      'public/workers',
      '**/*.generated.js',
    ],
  },
  js.configs.recommended,
  typescript.configs.strict,
  { rules: { eqeqeq: ['error', 'smart'] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{app,components,hooks,context}/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  APP_LAYERS.map((layer, index) =>
    restrictImports(
      layer,
      [...APP_LAYERS.slice(0, index), 'server'],
      ...(['services', 'database', 'protocol'].includes(layer) ? [noReact] : []),
    ),
  ),
  restrictImports('server', APP_LAYERS.slice(0, -1), noReact),
);
