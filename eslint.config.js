import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TOOLING = {
  regex: '^@diario/dev|^\\..*/(dev|test|bench)(/|$)',
  message: 'Source must not import from dev/, test/ or bench/.',
};
const SERVER = {
  regex: '^@diario/server|/server/src',
  message: 'Only tooling imports the server.',
};
const MOBILE = { regex: '^@diario/mobile|/mobile/src', message: 'Only tooling imports the app.' };
const RUNTIMES = { regex: '^(node:|react|expo|swr)', message: 'core must not use React or Node.' };
const FEATURES = { regex: '/(features|app)/', message: 'This layer must not import features.' };
const DATA = { regex: '/data/', message: 'ui/ and platform/ must not import data/.' };
const ADAPTERS = {
  regex: '/platform/(phone|web|create-services)',
  message: 'Use the interfaces in platform/; the entry point injects the adapters.',
};
const TRANSITIONS = {
  regex: '^react$',
  importNames: ['startTransition', 'useDeferredValue', 'useTransition'],
  message: 'FlashList mutates its state in render, so a scroll during a transition can crash it.',
};
const POLICY_FACTORY = {
  regex: '/access/define-policy',
  message: 'Access policies are defined only in access/.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', 'test-results/']),
  javascript.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { 'no-console': 'error' },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/server/src/**'],
    ignores: ['apps/server/src/access/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'roles', message: 'Only access/ reads the roles of a caller.' },
      ],
    },
  },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports(['packages/core/**'], [SERVER, MOBILE, RUNTIMES]),
  restrictImports(['apps/server/**'], [MOBILE, POLICY_FACTORY]),
  restrictImports(['apps/mobile/**'], [SERVER]),
  restrictImports(['apps/mobile/src/{app,features}/**'], [SERVER, TRANSITIONS, ADAPTERS]),
  restrictImports(['apps/mobile/src/data/**'], [SERVER, TRANSITIONS, ADAPTERS, FEATURES]),
  restrictImports(['apps/mobile/src/ui/**'], [SERVER, TRANSITIONS, ADAPTERS, FEATURES, DATA]),
  restrictImports(['apps/mobile/src/platform/**'], [SERVER, FEATURES, DATA]),
);
