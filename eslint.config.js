const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** A layer imports only from those after it. */
const layers = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['sync'],
  ['services', 'repositories'],
  ['theme', 'i18n', 'config', 'types'],
];
const tests = ['test/**', '**/__tests__/**'];

const unshipped = {
  regex: '^(@standmark/dev|(\\.\\.?/)+(dev|test|bench))(/|$)',
  message: 'Nothing that ships imports dev/, test/ or bench/.',
};
const nodeOnly = {
  regex: '^(node:|@standmark/server)',
  message: 'This code also runs on phones and in browsers.',
};
const forbid = (files, ...patterns) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [unshipped, ...patterns] }] },
});

const layerRules = layers.slice(1).map((folders, index) =>
  forbid(
    folders.map((folder) => `src/${folder}/**`),
    nodeOnly,
    {
      regex: `^(@|(\\.\\./)+)(${layers
        .slice(0, index + 1)
        .flat()
        .join('|')})/`,
      message: `Imports run one way: ${layers.map((layer) => layer.join(', ')).join(' → ')}.`,
    },
  ),
);

const notInHermes = [
  ...['toSorted', 'isWellFormed', 'toWellFormed', 'isSubsetOf', 'symmetricDifference'].map(
    (property) => ({ property }),
  ),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  ...['timeout', 'any'].map((property) => ({ object: 'AbortSignal', property })),
  { object: 'Array', property: 'fromAsync' },
];

const bareText =
  'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/])';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'android/', 'ios/', 'test-results/'] },
  expo,
  prettier,
  {
    settings: { 'import/ignore': ['node_modules'], 'import/resolver': { typescript: true } },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  // The peer is installed only when a benchmark first runs.
  { files: ['bench/**'], rules: { 'import/no-unresolved': ['error', { ignore: ['^rx(db|js)'] }] } },
  forbid(['server/**']),
  forbid(['index.ts', 'App.tsx', 'src/**'], nodeOnly),
  forbid(['domain/**'], nodeOnly, {
    regex: '^(react|expo)',
    message: 'The domain is plain TypeScript.',
  }),
  ...layerRules,
  {
    files: ['src/**', 'domain/**'],
    ignores: [...tests, '**/*.web.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...notInHermes.map((rule) => ({ ...rule, message: 'Hermes lacks this.' })),
        ...['watch', 'formState'].map((property) => ({
          object: 'form',
          property,
          message: 'React Compiler would keep its first value. Take useWatch or useFormState.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: bareText, message: 'A phone draws text only inside Text.' },
      ],
      'no-restricted-globals': [
        'error',
        'crypto',
        'document',
        'localStorage',
        'structuredClone',
        'window',
      ],
    },
  },
]);
