/** Libraries that are published as JSX, Flow, TypeScript or ES modules. */
const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  'jest-expo',
  'standard-navigation',
  'sonner-native',
  '@shopify/flash-list',
  '@exodus/bytes',
  'entities',
  'postal-mime',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babel = {
    presets: [require.resolve('expo/internal/babel-preset')],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/phone-tests'],
    cacheDirectory: '<rootDir>/../../.cache/jest',
    transform: { ...preset.transform, '\\.[jt]sx?$': ['babel-jest', babel] },
    transformIgnorePatterns: [`/node_modules/(?!\\.pnpm|${UNCOMPILED.join('|')})`],
    resolver: '<rootDir>/phone-tests/support/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@mailsearch/testkit/(.*)$': '<rootDir>/../../packages/testkit/src/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    setupFilesAfterEnv: [
      '<rootDir>/phone-tests/support/phone-globals.ts',
      '<rootDir>/phone-tests/native/install.ts',
    ],
  };
}

process.env.TZ = 'Asia/Tokyo';

module.exports = {
  projects: [project('ios'), project('android')],
  // Generous, because a test only ever times out on a busy machine.
  testTimeout: 180_000,
};
