const { paths } = require('./tsconfig.json').compilerOptions;

const aliases = Object.entries(paths).map(([alias, [folder]]) => [
  `^${alias.replace('*', '(.*)')}$`,
  folder.replace('.', '<rootDir>').replace('*', '$1'),
]);

/** Packages that publish only ES modules or untranspiled source. */
const transpiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@formatjs',
  'd3-',
  'supercluster',
  'kdbush',
  'clipper2-ts',
];

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/__tests__/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: Object.fromEntries(aliases),
    setupFiles: ['<rootDir>/test/support/jestSetup.ts'],
    // The preset's own transform leaves out React Compiler, which the app is built with.
    transform: {
      '\\.mjs$': 'babel-jest',
      '^(?!.*(node_modules|__tests__)).*/src/.*\\.tsx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${transpiled.join('|')}))`],
  })),
};
